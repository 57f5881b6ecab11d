import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useRefreshControl } from '../../../hooks/common/use-refresh-control';
import { SPACING } from '../../../theme';
import { FLOATING_BUTTON_CLEARANCE } from '../ui/floating-button';

interface TabScrollViewProps {
  hasFloatingButton?: boolean;
  /** Enables pull to refresh. */
  reload?: () => Promise<boolean>;
  children: ReactNode;
}

/** The content of a tab screen that is not a list. */
export function TabScrollView({ hasFloatingButton, reload, children }: TabScrollViewProps): ReactElement {
  const refreshControl = useRefreshControl(reload);

  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, hasFloatingButton && styles.aboveFloatingButton]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.gutter,
  },
  aboveFloatingButton: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
