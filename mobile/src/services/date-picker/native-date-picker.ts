import { Platform } from 'react-native';

import { AndroidDatePickerDialog } from './android-date-picker-dialog';
import type { DatePicker } from './date-picker';
import { IosDatePickerDialog } from './ios-date-picker-dialog';

export const nativeDatePicker: DatePicker = {
  Dialog: Platform.OS === 'ios' ? IosDatePickerDialog : AndroidDatePickerDialog,
};
