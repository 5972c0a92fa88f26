import { setImmediate as nextTurn } from 'node:timers/promises';
import { WatchedValue } from '@core/ports/watched';
import { watchNetworkId } from './watchNetworkId';

const mockPhone = { state: {}, report: (_state: object) => {} };

// Only NetInfo's native half is replaced, so its own polling would show.
jest.mock('react', () => ({}));
jest.mock('react-native', () => {
  const RNCNetInfo = { configure() {}, getCurrentState: async () => mockPhone.state };
  class NativeEventEmitter {
    addListener(_event, listener) {
      mockPhone.report = listener;
      return { remove() {} };
    }
  }
  return { Platform: { OS: 'ios' }, NativeModules: { RNCNetInfo }, NativeEventEmitter };
});

const wifi = (ipAddress: string) => ({ type: 'wifi', isConnected: true, details: { ipAddress } });
const NO_NETWORK = { type: 'none', isConnected: false, details: null };
const request = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No request is expected.'));

async function watchOn(state: object, inForeground = new WatchedValue(true)) {
  mockPhone.state = state;
  const networkId = watchNetworkId(inForeground);
  await nextTurn();
  return networkId;
}

it('contacts nobody to learn about the network', async () => {
  await watchOn(wifi('10.0.0.5'));

  expect(request).not.toHaveBeenCalled();
});

it('has no id without a network', async () => {
  expect((await watchOn(NO_NETWORK)).current()).toBeNull();
});

it.each([
  ['with no internet', { ...wifi('10.0.0.5'), isInternetReachable: false }],
  ['of an unknown kind', { type: 'unknown', isConnected: false, details: null }],
])('counts a network %s', async (_kind, state) => {
  expect((await watchOn(state)).current()).not.toBeNull();
});

it('tells one Wi-Fi network from the next', async () => {
  const networkId = await watchOn(wifi('10.0.0.5'));
  const first = networkId.current();

  mockPhone.report(wifi('192.168.1.8'));

  expect(networkId.current()).not.toBe(first);
});

it('notices on return a change that the suspended app was not told of', async () => {
  const inForeground = new WatchedValue(false);
  const networkId = await watchOn(wifi('10.0.0.5'), inForeground);
  mockPhone.state = NO_NETWORK;

  inForeground.set(true);
  await nextTurn();

  expect(networkId.current()).toBeNull();
});
