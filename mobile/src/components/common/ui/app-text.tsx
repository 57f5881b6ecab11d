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

/** Text from this size up is already large, so it scales less than body text, as the system's titles do. */
const LARGE_FONT_SIZE = 20;
const MAX_LARGE_FONT_SCALE = 1.4;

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
      maxFontSizeMultiplier={
        TEXT_VARIANTS[variant].fontSize >= LARGE_FONT_SIZE ? MAX_LARGE_FONT_SCALE : undefined
      }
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
