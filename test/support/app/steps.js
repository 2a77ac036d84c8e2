import { Picker } from '@react-native-picker/picker';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

export async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Presses the row, chip or tab that shows `text`. */
export async function pressText(text) {
  await fireEventAsync.press(await screen.findByText(text));
}

export async function fillField(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Chooses `value` in the picker `label`, which on iOS is in a sheet. */
export async function selectOption(label, value) {
  if (Platform.OS === 'ios') await pressButton(label);
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .find(({ props }) => props.accessibilityLabel === label);
  await fireEventAsync(picker, 'valueChange', String(value));
  if (Platform.OS === 'ios') await pressButton('Done');
}
