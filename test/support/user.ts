import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

type Name = string | RegExp;

/** Waits until the control is there and enabled, and taps it. */
export async function press(name: Name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function openTab(name: string) {
  return press(name, 'tab');
}

export async function fill(label: Name, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function toggle(name: Name) {
  const control = await screen.findByRole('switch', { name });
  fireEvent(control, 'valueChange', !control.props.value);
}

/** Waits until the text is nowhere. It compares a count, because Jest takes seconds to print an element for each try. */
export function expectToGo(text: Name) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

/** Picks an option of a Select by its text. */
export async function choose(label: Name, option: string) {
  await press(label, 'combobox');
  const wheel = screen.UNSAFE_getByType(Picker);
  const item = wheel.props.children.find((child) => child.props.label === option);
  fireEvent(wheel, 'valueChange', item.props.value);
  const done = await screen.findByRole('button', { name: 'Done', disabled: false });
  // The choice reaches its form through a promise, and must be drawn before the next tap.
  await act(async () => fireEvent.press(done));
}
