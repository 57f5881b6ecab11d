import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from './app-text';
import { SPACING, type ColorName } from '../../../theme';

export interface Stat {
  label: string;
  value: string;
  color?: ColorName;
}

/** Wraps, so that a large amount is never truncated. */
export function StatRow({ stats }: { stats: Stat[] }): ReactElement {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, color }) => (
        <View key={label} accessible style={styles.stat}>
          <Caption>{label}</Caption>
          <AppText variant="cardTitle" color={color} isTabular>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.gap,
    rowGap: SPACING.small,
  },
  stat: { flexGrow: 1 },
});
