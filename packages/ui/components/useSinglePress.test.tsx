import { fireEvent, render, screen } from '@testing-library/react-native';
import { Pressable } from 'react-native';
import { useSinglePress } from './useSinglePress';

function Control({ action }) {
  return <Pressable role="button" {...useSinglePress(action)} />;
}

function tapOnce() {
  const action = jest.fn();
  render(<Control action={action} />);
  fireEvent.press(screen.getByRole('button'));
  return action;
}

it('acts once on a double tap', () => {
  const action = tapOnce();
  fireEvent.press(screen.getByRole('button'));
  expect(action).toHaveBeenCalledTimes(1);
});

it('acts again on a later tap', async () => {
  const action = tapOnce();
  fireEvent.press(await screen.findByRole('button', { disabled: false }));
  expect(action).toHaveBeenCalledTimes(2);
});
