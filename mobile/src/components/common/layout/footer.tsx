import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, SPACING } from '../../../theme';

interface FooterProps {
  children: ReactNode;
  onLayout?: ViewProps['onLayout'];
}

export function Footer({ children, onLayout }: FooterProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View onLayout={onLayout} style={[styles.footer, { paddingBottom: insets.bottom + SPACING.gap }]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.gap,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
