import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../../theme';
import { FLOATING_BUTTON_CLEARANCE } from '../ui/floating-button';

interface TabScrollViewProps {
  hasFloatingButton?: boolean;
  children: ReactNode;
}

/** The content of a tab screen that is not a list. */
export function TabScrollView({ hasFloatingButton, children }: TabScrollViewProps): ReactElement {
  return (
    <ScrollView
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
