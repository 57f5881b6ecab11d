import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputInstance, type TextInputProps } from 'react-native';

import {
  createThemedStyles,
  RADIUS,
  SPACING,
  TEXT_VARIANTS,
  TOUCH_TARGET_SIZE,
  useColors,
} from '../../../theme';

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInputInstance>;
  label: string;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A bordered text input. `label` is for screen readers; `Field` adds the visible one. */
export function TextBox({
  label,
  isInvalid,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps): ReactElement {
  const styles = useInputStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {leading}
      <TextInput
        {...inputProps}
        aria-label={label}
        placeholderTextColor={colors.placeholderText}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
      />
      {trailing}
    </View>
  );
}

export const useInputStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.gap,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE - 2,
    paddingHorizontal: 0,
    paddingVertical: SPACING.gap,
    // The box draws the focus ring.
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: TEXT_VARIANTS.input.fontFamily,
    fontSize: TEXT_VARIANTS.input.fontSize,
  },
  multiline: { maxHeight: 160, textAlignVertical: 'top' },
}));
