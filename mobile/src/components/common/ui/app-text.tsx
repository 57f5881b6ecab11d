import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { TEXT_VARIANTS, useColors, type ColorName, type TextVariant } from '../../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives every digit the same width, for money, odometer and VIN. */
  isTabular?: boolean;
  /** Keeps a label in a fixed-width cell on one line by shrinking it, which matters at large font scales. */
  isFitted?: boolean;
}

const FITTED_PROPS: TextProps = { numberOfLines: 1, adjustsFontSizeToFit: true };

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  isFitted,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();

  return (
    <Text
      {...(isFitted && FITTED_PROPS)}
      {...textProps}
      style={[
        styles.text,
        TEXT_VARIANTS[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

/** Secondary text beneath or beside a title. */
export function Caption(props: AppTextProps): ReactElement {
  return <AppText variant="caption" color="secondaryText" {...props} />;
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
