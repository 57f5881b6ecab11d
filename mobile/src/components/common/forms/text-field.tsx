import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Field, type FormFieldProps } from './field';
import { TextBox, type TextBoxProps } from './text-box';

export function TextField({
  name,
  label,
  isOptional,
  hint,
  style,
  ...textBoxProps
}: FormFieldProps & TextBoxProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<Record<string, string>>({ name });

  return (
    <Field label={label} isOptional={isOptional} hint={hint} error={fieldState.error?.message}>
      <TextBox
        {...textBoxProps}
        ref={ref}
        label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
        accessibilityHint={fieldState.error?.message}
        style={[textBoxProps.multiline && styles.multiline, style]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 68 },
});
