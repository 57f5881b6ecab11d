import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { RADIUS, useColors, type Tone } from '../../../theme';

interface IconBadgeProps {
  icon: IconName;
  tone: Tone;
  size?: number;
}

export function IconBadge({ icon, tone, size = 36 }: IconBadgeProps): ReactElement {
  const colors = useColors();

  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[`${tone}Fill`] }]}>
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
