import NfcManager, { NfcError } from 'react-native-nfc-manager';
import { deviceNfcReader } from './nfcReader';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('react-native-nfc-manager', () => ({
  __esModule: true,
  default: { isoDepHandler: {} },
  NfcAdapter: {},
  NfcTech: { IsoDep: 'IsoDep' },
  NfcError: { UserCancel: class extends Error {}, RadioDisabled: class extends Error {} },
}));

const read = (signal?: AbortSignal) => deviceNfcReader.withCard((transceive) => transceive(Uint8Array.of(1)), signal);

beforeEach(() => {
  for (const name of [
    'isSupported',
    'isEnabled',
    'start',
    'requestTechnology',
    'setTimeout',
    'cancelTechnologyRequest',
  ]) {
    NfcManager[name] = jest.fn().mockResolvedValue(true);
  }
  NfcManager.isoDepHandler.transceive = jest.fn(async (command) => command.concat(0x90, 0));
});

it('passes a command to the card, and its response back', async () => {
  expect(await read()).toEqual(Uint8Array.of(1, 0x90, 0));
});

it.each([
  ['This phone has no NFC', () => NfcManager.isSupported.mockResolvedValue(false)],
  ['NFC is off', () => NfcManager.isEnabled.mockResolvedValue(false)],
  ['taken away too soon', () => NfcManager.isoDepHandler.transceive.mockRejectedValue(new Error('transceive fail'))],
  ['cancelled', () => NfcManager.requestTechnology.mockRejectedValue(new NfcError.UserCancel())],
  ['No security key was read', () => NfcManager.requestTechnology.mockRejectedValue(new Error('NFCError:201'))],
])('can fail with “%s”', async (words, arrange) => {
  arrange();

  await expect(read()).rejects.toThrow(words);
});

it('releases the reader after a cancelled wait, before the next one starts', async () => {
  const waiting = new AbortController();
  NfcManager.requestTechnology.mockImplementationOnce(() => new Promise(() => waiting.abort()));
  await expect(read(waiting.signal)).rejects.toMatchObject({ code: 'cancelled' });

  await read();

  const [released] = NfcManager.cancelTechnologyRequest.mock.invocationCallOrder;
  expect(released).toBeLessThan(NfcManager.requestTechnology.mock.invocationCallOrder[1]);
});
