import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET_SIZE, useColors, type Tone } from '../../../theme';
import { Flex } from '../layout/row';
import { AppText } from '../ui/app-text';
import { Icon, type IconName } from '../ui/icon';
import { Touchable } from '../ui/touchable';

export interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string | null;
  onPress?: () => void;
  trailing?: ReactNode;
}

export function Banner({ tone, icon, title, message, onPress, trailing }: BannerProps): ReactElement {
  const colors = useColors();
  const style = [
    styles.banner,
    { backgroundColor: colors[`${tone}Fill`] },
    // The neutral fill is too close to the screen's background to stand alone.
    tone === 'neutral' && { borderWidth: 1, borderColor: colors.border },
  ];
  const content = (
    <>
      <Icon name={icon} color={tone} />
      <Flex style={styles.text}>
        <AppText variant="label" color={tone}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="caption" color={tone}>
            {message}
          </AppText>
        ) : null}
      </Flex>
      {trailing}
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;

  return (
    <Touchable onPress={onPress} style={style}>
      {content}
      <Icon name="chevron-forward" size={18} color={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.gap,
    borderRadius: RADIUS.input,
  },
  text: { paddingVertical: 10 },
});
