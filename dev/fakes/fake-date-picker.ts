import type { DatePicker, DatePickerDialogProps } from '@lotmark/mobile/src/services/date-picker/date-picker';
import { useEffect, useEffectEvent } from 'react';

export interface FakeDatePicker extends DatePicker {
  /** The value that the user picks. With null, they confirm the dialog's initial value. */
  value: Date | null;
}

/** Its dialog confirms as soon as it opens. */
export function createFakeDatePicker(): FakeDatePicker {
  function Dialog({ initialValue, onConfirm }: DatePickerDialogProps): null {
    const confirmValue = useEffectEvent(() => onConfirm(datePicker.value ?? initialValue));
    useEffect(() => {
      confirmValue();
    }, []);
    return null;
  }

  const datePicker: FakeDatePicker = { value: null, Dialog };
  return datePicker;
}
