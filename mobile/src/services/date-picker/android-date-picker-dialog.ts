import { DateTimePickerAndroid, type AndroidNativeProps } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DatePickerDialogProps } from './date-picker';

/** Android has no combined picker, so `datetime` opens the date dialog and then the time dialog. */
export function AndroidDatePickerDialog({
  mode,
  initialValue,
  maximumDate,
  onConfirm,
  onDismiss,
}: DatePickerDialogProps): null {
  const pickValue = useEffectEvent(async () => {
    const date = await openDialog({ mode: 'date', value: initialValue, maximumDate });
    return date && mode === 'datetime' ? openDialog({ mode: 'time', value: date }) : date;
  });
  const handleResult = useEffectEvent((value: Date | null) => (value ? onConfirm(value) : onDismiss()));

  useEffect(() => {
    let isMounted = true;
    void pickValue().then((value) => {
      if (isMounted) handleResult(value);
    });
    return () => {
      isMounted = false;
      void DateTimePickerAndroid.dismiss('date');
      void DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
}

/** Resolves with null if the dialog is dismissed or cannot open. */
function openDialog(options: AndroidNativeProps): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, value) => resolve(value),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}
