import { addListener } from 'expo-quick-actions';
import { createDeviceAppLinks } from './appLinks';

jest.mock('expo-quick-actions', () => ({ initial: { id: 'culvert://new-query' }, addListener: jest.fn() }));
jest.mock('react-native', () => ({
  Linking: { getInitialURL: async () => null, addEventListener: () => ({ remove: () => undefined }) },
}));

const chooseAction = (id: string) => jest.mocked(addListener).mock.lastCall[0]({ id });

it('gives the quick action that started the app only once', async () => {
  const links = createDeviceAppLinks();
  expect([await links.initial(), await links.initial()]).toEqual(['culvert://new-query', null]);
});

it('tells the screens of a quick action', () => {
  const listener = jest.fn();
  createDeviceAppLinks().subscribe(listener);
  chooseAction('culvert://connection/c1');
  expect(listener.mock.calls).toEqual([['culvert://connection/c1']]);
});

it('holds a quick action that comes before the screens are there', async () => {
  const links = createDeviceAppLinks();
  chooseAction('culvert://connection/c1');
  expect(await links.initial()).toBe('culvert://connection/c1');
});
