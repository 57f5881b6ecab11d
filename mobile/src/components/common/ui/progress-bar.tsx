import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, DURATIONS_MS, RADIUS, SOLID_COLORS, type Tone } from '../../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  tone: Tone;
}

/** Decorative: the text beside it states the progress. */
export function ProgressBar({ fraction, tone }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(fraction, { duration: DURATIONS_MS.transition }) }],
  }));

  return (
    <View style={styles.track}>
      <Animated.View style={[styles.fill, { backgroundColor: SOLID_COLORS[tone] }, animatedStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    alignSelf: 'stretch',
    height: 5,
    overflow: 'hidden',
    borderRadius: RADIUS.round,
    backgroundColor: colors.track,
  },
  fill: { flex: 1, transformOrigin: 'left' },
}));
