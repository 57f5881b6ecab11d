import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a `Pressable` with a role and press feedback. */
export function Touchable({ style, role = 'button', ...pressableProps }: TouchableProps): ReactElement {
  // iOS has no tab trait, so VoiceOver would read a tab as plain text.
  const platformRole = role === 'tab' && Platform.OS === 'ios' ? 'button' : role;

  return (
    <Pressable
      {...pressableProps}
      role={platformRole}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
