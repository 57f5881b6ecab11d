import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { RADIUS, SPACING, useColors, type Tone } from '../../../theme';

export interface ChipProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Chip({ label, tone, icon }: ChipProps): ReactElement {
  const colors = useColors();

  return (
    <View style={[styles.chip, { backgroundColor: colors[`${tone}Fill`] }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <AppText variant="chip" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    maxWidth: '100%',
    paddingHorizontal: SPACING.small,
    paddingVertical: SPACING.tiny,
    borderRadius: RADIUS.chip,
  },
});
