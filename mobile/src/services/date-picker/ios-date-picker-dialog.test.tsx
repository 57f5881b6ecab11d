import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { IosDatePickerDialog } from './ios-date-picker-dialog';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const MAY_10 = new Date(2027, 4, 10);
const MAY_11 = new Date(2027, 4, 11);

async function renderDialog(overrides) {
  const handlers = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  await render(
    <IosDatePickerDialog title="Date" mode="date" initialValue={MAY_11} {...handlers} {...overrides} />,
  );
  return handlers;
}

function pickValue(value) {
  return act(async () => DateTimePicker.mock.lastCall[0].onValueChange({}, value));
}

function pressButton(name) {
  return fireEvent.press(screen.getByRole('button', { name }));
}

describe('IosDatePickerDialog', () => {
  it('confirms the picked value on Done', async () => {
    const { onConfirm } = await renderDialog();

    await pickValue(MAY_10);
    await pressButton('Done');

    expect(onConfirm.mock.calls).toEqual([[MAY_10]]);
  });

  it('discards the picked value on Cancel', async () => {
    const { onConfirm, onDismiss } = await renderDialog();

    await pickValue(MAY_10);
    await pressButton('Cancel');

    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });

  it('limits the initial value to the maximum date', async () => {
    const { onConfirm } = await renderDialog({ initialValue: MAY_11, maximumDate: MAY_10 });

    await pressButton('Done');

    expect(onConfirm).toHaveBeenCalledWith(MAY_10);
  });
});
