import { useState, type ReactElement, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import type { FormFieldProps } from './field';
import { OptionList, type SelectOption } from './option-list';
import { PickerButton } from './picker-button';
import { Sheet } from '../layout/sheet';
import { Button } from '../ui/button';

interface SelectFieldProps extends FormFieldProps {
  placeholder: string;
  options: SelectOption[];
  /** Shown in the sheet while there are no options. */
  emptyMessage?: string;
  /** Lets the user create an option without leaving the form. */
  creation?: { label: string; renderForm: (onCreated: (value: string) => void) => ReactNode };
}

export function SelectField({
  name,
  placeholder,
  options,
  emptyMessage,
  creation,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const { field, fieldState } = useController<Record<string, string | null>>({ name });
  // One sheet shows both pages, because iOS cannot present a modal while another is closing.
  const [sheetPage, setSheetPage] = useState<'options' | 'creation' | null>(null);
  const isCreating = creation !== undefined && sheetPage === 'creation';

  function handleSelect(value: string): void {
    field.onChange(value);
    setSheetPage(null);
  }

  return (
    <>
      <PickerButton
        {...fieldProps}
        error={fieldState.error?.message}
        valueText={options.find(({ value }) => value === field.value)?.label}
        placeholder={placeholder}
        onPress={() => setSheetPage('options')}
      />
      {sheetPage && (
        <Sheet
          title={isCreating ? creation.label : fieldProps.label}
          message={options.length === 0 && !isCreating ? emptyMessage : undefined}
          hasCloseButton
          hasInput={isCreating}
          onClose={() => setSheetPage(null)}
        >
          {isCreating ? (
            creation.renderForm(handleSelect)
          ) : (
            <>
              {creation && (
                <Button
                  label={creation.label}
                  icon="add"
                  variant="secondary"
                  onPress={() => setSheetPage('creation')}
                />
              )}
              <OptionList options={options} value={field.value} onSelect={handleSelect} />
            </>
          )}
        </Sheet>
      )}
    </>
  );
}
