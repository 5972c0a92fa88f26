import { CulvertError } from '@core/ports/errors';
import type { Transceive } from '@core/ports/nfcReader';
import { p256 } from '@noble/curves/nist.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import { SshReader } from '../../wire/sshReader';
import { type Response, send } from './apdu';
import { fromDer } from './derSignature';

// FIDO U2F Raw Message Formats, and the applet selection of the FIDO U2F NFC Protocol.

/** app.config.ts names it too, since iOS lets an app select only the applets that it declares. */
const APPLET_ID = hexToBytes('a0000006472f0001');

const Instruction = { REGISTER: 0x01, AUTHENTICATE: 0x02, SELECT: 0xa4 };
const Status = { NO_ERROR: 0x9000, WRONG_LENGTH: 0x6700, CONDITIONS_NOT_SATISFIED: 0x6985, WRONG_DATA: 0x6a80 };
const SELECT_BY_NAME = 0x04;
const ENFORCE_USER_PRESENCE = 0x03;
const REGISTRATION_MARK = 0x05;
const POINT_LENGTH = 65;

export interface Credential {
  application: Uint8Array;
  keyHandle: Uint8Array;
}

/** Makes a key on the token. The attestation that follows it in the response is left unread, as SSH has no use for it. */
export async function register(transceive: Transceive, application: Uint8Array, challenge: Uint8Array) {
  await selectApplet(transceive);
  const data = concatBytes(sha256(challenge), sha256(application));
  const response = await send(transceive, { instruction: Instruction.REGISTER, p1: 0, data });
  return read(response, (reader) => {
    if (reader.byte() !== REGISTRATION_MARK) throw new RangeError('This is not a registration.');
    const point = p256.Point.fromBytes(reader.raw(POINT_LENGTH)).toBytes(false);
    return { point, keyHandle: reader.raw(reader.byte()) };
  });
}

/** The signature comes in SSH's form. */
export async function authenticate(
  transceive: Transceive,
  { application, keyHandle }: Credential,
  message: Uint8Array,
) {
  await selectApplet(transceive);
  const data = concatBytes(sha256(message), sha256(application), Uint8Array.of(keyHandle.length), keyHandle);
  const response = await send(transceive, { instruction: Instruction.AUTHENTICATE, p1: ENFORCE_USER_PRESENCE, data });
  // A token of another make may object to the handle's length before it looks at the handle.
  if (response.status === Status.WRONG_DATA || response.status === Status.WRONG_LENGTH) {
    throw new CulvertError('notFound', 'This is the wrong security key.', {
      hint: 'Use the one that this SSH key was made with.',
    });
  }
  return read(response, (reader) => ({
    flags: reader.byte(),
    counter: reader.uint32(),
    signature: fromDer(reader.raw(reader.remaining)),
  }));
}

async function selectApplet(transceive: Transceive): Promise<void> {
  const { status } = await send(transceive, { instruction: Instruction.SELECT, p1: SELECT_BY_NAME, data: APPLET_ID });
  if (status !== Status.NO_ERROR) throw notU2f();
}

function read<Result>({ status, data }: Response, parse: (reader: SshReader) => Result): Result {
  if (status === Status.CONDITIONS_NOT_SATISFIED) {
    throw new CulvertError('needsUser', 'The security key did not count that as a touch.', {
      hint: 'Take it away and try again. If it has a button, press it.',
    });
  }
  if (status !== Status.NO_ERROR) throw notU2f();
  try {
    return parse(new SshReader(data));
  } catch (cause) {
    throw new CulvertError('protocol', 'The security key’s answer could not be read.', { hint: 'Try again.', cause });
  }
}

function notU2f(): CulvertError {
  return new CulvertError('unsupported', 'This is not a U2F security key.', {
    hint: 'Use a key that has FIDO U2F switched on for NFC, and does not always ask for a PIN.',
  });
}
