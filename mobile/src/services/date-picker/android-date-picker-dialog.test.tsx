import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';

import { AndroidDatePickerDialog } from './android-date-picker-dialog';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKED_DATE = new Date(2027, 4, 10, 9, 0);
const PICKED_DATE_TIME = new Date(2027, 4, 10, 14, 30);

async function renderDialog(mode) {
  const props = { title: 'Date', mode, initialValue: new Date(), onConfirm: jest.fn(), onDismiss: jest.fn() };
  await render(<AndroidDatePickerDialog {...props} />);
  return props;
}

function getOpenDialog() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

function pickValue(value) {
  return act(async () => getOpenDialog().onValueChange({}, value));
}

function dismissDialog() {
  return act(async () => getOpenDialog().onDismiss());
}

beforeEach(() => jest.clearAllMocks());

describe('AndroidDatePickerDialog', () => {
  it('confirms a date after one dialog', async () => {
    const { onConfirm } = await renderDialog('date');

    await pickValue(PICKED_DATE);

    expect(onConfirm.mock.calls).toEqual([[PICKED_DATE]]);
  });

  it('opens the time dialog on the picked date', async () => {
    await renderDialog('datetime');

    await pickValue(PICKED_DATE);

    expect(getOpenDialog()).toMatchObject({ mode: 'time', value: PICKED_DATE });
  });

  it('confirms a date and time only after both dialogs', async () => {
    const { onConfirm } = await renderDialog('datetime');

    await pickValue(PICKED_DATE);
    await pickValue(PICKED_DATE_TIME);

    expect(onConfirm.mock.calls).toEqual([[PICKED_DATE_TIME]]);
  });

  it('discards the picked date when the time dialog is dismissed', async () => {
    const { onConfirm, onDismiss } = await renderDialog('datetime');

    await pickValue(PICKED_DATE);
    await dismissDialog();

    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });

  it('does not reopen when its parent renders again', async () => {
    const props = await renderDialog('date');

    await screen.rerender(<AndroidDatePickerDialog {...props} initialValue={PICKED_DATE} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('closes the system dialog when unmounted', async () => {
    await renderDialog('date');

    await screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
