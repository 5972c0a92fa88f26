import { AppState } from 'react-native';
import { watchForeground } from './watchForeground';

jest.mock('react-native', () => ({ AppState: { currentState: 'background', addEventListener: jest.fn() } }));

it('starts in the background when the system woke the app there', () => {
  expect(watchForeground().current()).toBe(false);
});

it.each([
  ['inactive', true],
  ['background', false],
])('takes a change from active to %s as %s', (state, expected) => {
  const inForeground = watchForeground();
  const [, report] = AppState.addEventListener.mock.lastCall;

  report('active');
  report(state);

  expect(inForeground.current()).toBe(expected);
});
