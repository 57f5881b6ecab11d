import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';
import { RADIUS, TOUCH_TARGET_SIZE, useColors, type ColorName } from '../../../theme';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  isBusy = false,
  style,
}: IconButtonProps): ReactElement {
  const colors = useColors();

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      {isBusy ? <ActivityIndicator color={colors[color]} /> : <Icon name={icon} size={24} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
