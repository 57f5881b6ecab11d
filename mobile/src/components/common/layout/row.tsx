import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '../../../theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: 'center' | 'flex-start' | 'flex-end' | 'baseline' | 'stretch';
  isWrapping?: boolean;
}

export function Row({
  gap = 'small',
  align = 'center',
  isWrapping,
  style,
  ...viewProps
}: RowProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[styles.row, { gap: SPACING[gap], alignItems: align }, isWrapping && styles.wrapping, style]}
    />
  );
}

/** Takes the remaining space of a row or column. */
export function Flex({ gap, style, ...viewProps }: ViewProps & Pick<RowProps, 'gap'>): ReactElement {
  return <View {...viewProps} style={[styles.flex, gap && { gap: SPACING[gap] }, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  flex: { flex: 1 },
});
