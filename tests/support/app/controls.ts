import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

let tapCount = 0;

/** Waits until the control is on screen and enabled. */
export function findControl(name, role = 'button') {
  // The app gives a tab the button role on iOS, which has no tab trait.
  const platformRole = role === 'tab' && Platform.OS === 'ios' ? 'button' : role;
  return screen.findByRole(platformRole, { name, disabled: false });
}

export async function pressControl(name, role = 'button') {
  const control = await findControl(name, role);
  tapCount += 1;
  await fireEvent.press(control);
}

/** Both presses precede the next render, as in a fast double tap. */
export async function pressControlTwice(name) {
  const control = await findControl(name);
  await act(async () => {
    await fireEvent.press(control);
    await fireEvent.press(control);
  });
}

/** Replaces the text of a field. Focusing the field counts as a tap. */
export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  tapCount += 1;
  await fireEvent(field, 'focus');
  await fireEvent.changeText(field, text);
  await fireEvent(field, 'blur');
}

export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await fillField(label, text);
}

export async function countTaps(performTaps) {
  const initialTapCount = tapCount;
  await performTaps();
  return tapCount - initialTapCount;
}

export function waitUntilRemoved(text) {
  return waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}
