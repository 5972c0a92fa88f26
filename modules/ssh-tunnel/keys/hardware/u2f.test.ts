import { createHash } from 'node:crypto';
import { SoftwareU2fToken } from '@dev/standIns/SoftwareU2fToken';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { authenticate, register } from './u2f';

const SELECTED = '5532465f56329000';
const application = utf8ToBytes('ssh:');
const message = utf8ToBytes('message');
const credential = { application, keyHandle: hexToBytes('aabbcc') };
const hashOf = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

/** A card that gives these responses in turn, and then repeats the last. */
function cardAnswering(...responses: string[]) {
  const commands: string[] = [];
  async function transceive(command: Uint8Array) {
    const count = commands.push(bytesToHex(command));
    return hexToBytes(responses[Math.min(count, responses.length) - 1]);
  }
  return { commands, transceive };
}

it('selects the applet, asks for a signature with user presence, and fetches the rest', async () => {
  const { commands, transceive } = cardAnswering(SELECTED, '01000001026108', '30060201050201079000');

  await authenticate(transceive, credential, message);

  expect(commands).toEqual([
    '00a4040008a0000006472f000100',
    `0002030044${hashOf(message)}${hashOf(application)}03aabbcc00`,
    '00c0000008',
  ]);
});

it('gives the flags, the counter and both numbers of the signature', async () => {
  const { transceive } = cardAnswering(SELECTED, '01f00001023007020105020200809000');

  expect(await authenticate(transceive, credential, message)).toEqual({
    flags: 1,
    counter: 0xf0000102,
    signature: hexToBytes('0000000105000000020080'),
  });
});

it.each([64, 190, 191, 255])('signs with a handle of %i bytes', async (length) => {
  const token = new SoftwareU2fToken('token', length);
  const transceive = async (command: Uint8Array) => token.answer(command);
  const { keyHandle } = await register(transceive, application, message);

  expect(await authenticate(transceive, { application, keyHandle }, message)).toMatchObject({ counter: 1 });
});

it.each([
  ['has no FIDO applet', ['6a82'], 'not a U2F security key'],
  ['speaks only FIDO2', ['4649444f5f325f309000', '6d00'], 'not a U2F security key'],
  ['does not know the handle', [SELECTED, '6a80'], 'wrong security key'],
  ['wants a touch', [SELECTED, '6985'], 'touch'],
  ['falls silent', [SELECTED, ''], 'taken away'],
  ['gives half a signature', [SELECTED, '010000000130069000'], 'could not be read'],
  ['never ends its response', [SELECTED, '6100'], 'not a U2F security key'],
])('says so when the card %s', async (_, responses, words) => {
  await expect(authenticate(cardAnswering(...responses).transceive, credential, message)).rejects.toThrow(words);
});

it('refuses a registration whose point is not on the curve', async () => {
  const { transceive } = cardAnswering(SELECTED, `0504${'11'.repeat(64)}01aa9000`);

  await expect(register(transceive, application, message)).rejects.toThrow('could not be read');
});
