import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { ChoiceChip } from './choice-chip';
import { GroupField, type FormFieldProps } from './field';

interface ChoiceFieldProps extends FormFieldProps {
  options: { value: string; label: string; detail?: string }[];
}

export function ChoiceField({ name, options, ...fieldProps }: ChoiceFieldProps): ReactElement {
  const { field, fieldState } = useController<Record<string, string | null>>({ name });

  return (
    <GroupField {...fieldProps} error={fieldState.error?.message}>
      {options.map(({ value, label, detail }) => (
        <ChoiceChip
          key={value}
          label={label}
          detail={detail}
          isSelected={value === field.value}
          onPress={() => field.onChange(value)}
        />
      ))}
    </GroupField>
  );
}
