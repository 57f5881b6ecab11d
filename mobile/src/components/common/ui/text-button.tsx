import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './app-text';
import { Touchable } from './touchable';
import { TOUCH_TARGET_SIZE, type ColorName } from '../../../theme';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  color = 'primaryText',
  isDisabled,
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <AppText variant="bodyStrong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
