import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Field, type FieldProps } from './field';
import { useInputStyles } from './text-box';
import { Flex } from '../layout/row';
import { AppText } from '../ui/app-text';
import { Icon, type IconName } from '../ui/icon';
import { Touchable } from '../ui/touchable';

interface PickerButtonProps extends FieldProps {
  valueText: string | null | undefined;
  placeholder: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field that looks like a text box and opens a picker. */
export function PickerButton({
  valueText,
  placeholder,
  icon = 'chevron-down',
  onPress,
  ...fieldProps
}: PickerButtonProps): ReactElement {
  const styles = useInputStyles();

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueText ?? placeholder}`}
        accessibilityHint={fieldProps.error ?? undefined}
        onPress={handlePress}
        style={[styles.box, Boolean(fieldProps.error) && styles.invalid]}
      >
        <Flex>
          <AppText variant="input" color={valueText ? 'text' : 'placeholderText'} numberOfLines={1}>
            {valueText ?? placeholder}
          </AppText>
        </Flex>
        <Icon name={icon} size={18} color="secondaryText" />
      </Touchable>
    </Field>
  );
}
