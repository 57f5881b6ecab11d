import type { Grade } from '@lotmark/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GRADE_TONES, RADIUS, useColors } from '../../theme';
import { AppText } from '../common/ui/app-text';

export function GradeBadge({ grade }: { grade: Grade }): ReactElement {
  const colors = useColors();
  const tone = GRADE_TONES[grade];

  return (
    <View
      accessible
      aria-label={`Grade ${grade}`}
      style={[styles.badge, { backgroundColor: colors[`${tone}Fill`] }]}
    >
      <AppText variant="pageTitle" color={tone}>
        {grade}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 48,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
  },
});
