import { isPast } from 'date-fns/isPast';
import { parseISO } from 'date-fns/parseISO';
import { roundToNearestHours } from 'date-fns/roundToNearestHours';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import type { FormFieldProps } from './field';
import { PickerButton } from './picker-button';
import { useServices } from '../../../context/services-context';
import { formatDate, formatDayAndTime, toCalendarDate } from '../../../lib/format/format-date';

interface DateFieldProps extends FormFieldProps {
  /** `date` holds a `YYYY-MM-DD` that is not in the future; `datetime` holds a timestamp. */
  mode: 'date' | 'datetime';
}

export function DateField({ name, mode, ...fieldProps }: DateFieldProps): ReactElement {
  const { datePicker } = useServices();
  const { field, fieldState } = useController<Record<string, string | null>>({ name });
  const [isOpen, setIsOpen] = useState(false);
  const isDateOnly = mode === 'date';
  const formatValue = isDateOnly ? formatDate : formatDayAndTime;

  function handleConfirm(date: Date): void {
    field.onChange(isDateOnly ? toCalendarDate(date) : date.toISOString());
    setIsOpen(false);
  }

  return (
    <>
      <PickerButton
        {...fieldProps}
        hint={!isDateOnly && field.value && isPast(field.value) ? 'This time has already passed.' : null}
        error={fieldState.error?.message}
        valueText={field.value && formatValue(field.value)}
        placeholder={isDateOnly ? 'Select a date' : 'Select a date and time'}
        icon="calendar-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <datePicker.Dialog
          title={fieldProps.label}
          mode={mode}
          initialValue={
            field.value ? parseISO(field.value) : roundToNearestHours(new Date(), { roundingMethod: 'ceil' })
          }
          maximumDate={isDateOnly ? new Date() : undefined}
          onConfirm={handleConfirm}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
