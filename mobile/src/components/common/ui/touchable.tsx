import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a `Pressable` with a role and press feedback. */
export function Touchable({ style, role = 'button', ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable {...pressableProps} role={role} style={({ pressed }) => [style, pressed && styles.pressed]} />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
