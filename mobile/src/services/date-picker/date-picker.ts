import type { ComponentType } from 'react';

export interface DatePickerDialogProps {
  title: string;
  mode: 'date' | 'datetime';
  initialValue: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}

export interface DatePicker {
  /** Open while mounted. Calls exactly one of `onConfirm` and `onDismiss`. */
  Dialog: ComponentType<DatePickerDialogProps>;
}
