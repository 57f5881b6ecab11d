import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ListRow, type ListRowProps } from './list-row';
import { Touchable } from './touchable';
import { createThemedStyles, DURATIONS_MS, RADIUS } from '../../../theme';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Omit<ListRowProps, 'trailing'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, because a switch alone is smaller than the minimum touch target. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: DURATIONS_MS.transition }) }],
  }));

  const indicator = (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );

  return (
    <Touchable role="switch" aria-label={content.title} aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <ListRow {...content} trailing={indicator} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 50, padding: 3, borderRadius: RADIUS.round, backgroundColor: colors.placeholderText },
  activeTrack: { backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.round, backgroundColor: colors.onSolid },
}));
