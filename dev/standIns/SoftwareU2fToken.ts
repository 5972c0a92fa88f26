import { p256 } from '@noble/curves/nist.js';
import { equalBytes, numberToBytesBE } from '@noble/curves/utils.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, hexToBytes, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';

const APPLET_ID = 'a0000006472f0001';
/** Class, instruction, P1 and P2. */
const Header = { SELECT: '00a40400', REGISTER: '00010000', AUTHENTICATE: '00020300', GET_RESPONSE: '00c00000' };
const NO_ERROR = hexToBytes('9000');
const WRONG_LENGTH = hexToBytes('6700');
const WRONG_DATA = hexToBytes('6a80');
const FILE_NOT_FOUND = hexToBytes('6a82');
const INS_NOT_SUPPORTED = hexToBytes('6d00');
const MORE_DATA = 0x61;
const REGISTRATION_MARK = 0x05;
const USER_PRESENT = 0x01;
const HASH_LENGTH = 32;
const PART_LENGTH = 256;
/** An empty shell as long as a real attestation certificate, so that a registration comes in several parts. */
const CERTIFICATE = concatBytes(hexToBytes('30820240'), new Uint8Array(0x240));

/** A security key as the FIDO U2F raw-message and NFC specifications describe it. It shares no code with the client. */
export class SoftwareU2fToken {
  private isSelected = false;
  private counter = 0;
  private unsent: Uint8Array = new Uint8Array();

  /** Tokens with the same `secret` are the same token. */
  constructor(
    private readonly secret: string,
    private readonly handleLength = 64,
  ) {}

  leaveField(): void {
    this.isSelected = false;
  }

  answer(command: Uint8Array): Uint8Array {
    const header = bytesToHex(command.subarray(0, 4));
    if (header === Header.GET_RESPONSE) return this.reply(this.unsent, command[4] || PART_LENGTH);
    const data = dataOf(command.subarray(4));
    if (!data) return WRONG_LENGTH;
    if (header === Header.SELECT) return this.select(data);

    const challenge = data.subarray(0, HASH_LENGTH);
    const application = data.subarray(HASH_LENGTH, 2 * HASH_LENGTH);
    const handle = data.subarray(2 * HASH_LENGTH + 1);
    if (this.isSelected && header === Header.REGISTER) {
      return data.length === 2 * HASH_LENGTH ? this.register(challenge, application) : WRONG_LENGTH;
    }
    if (this.isSelected && header === Header.AUTHENTICATE) {
      return data[2 * HASH_LENGTH] === handle.length ? this.authenticate(challenge, application, handle) : WRONG_LENGTH;
    }
    return INS_NOT_SUPPORTED;
  }

  private select(appletId: Uint8Array): Uint8Array {
    this.isSelected = bytesToHex(appletId) === APPLET_ID;
    return this.isSelected ? this.reply(utf8ToBytes('U2F_V2')) : FILE_NOT_FOUND;
  }

  private register(challenge: Uint8Array, application: Uint8Array): Uint8Array {
    const handle = this.handleFor(application, randomBytes(this.handleLength - HASH_LENGTH));
    const privateKey = this.derive('key', application, handle);
    const point = p256.getPublicKey(privateKey, false);
    const attestation = sign(concatBytes(Uint8Array.of(0), application, challenge, handle, point), privateKey);
    const credential = Uint8Array.of(REGISTRATION_MARK, ...point, handle.length, ...handle);
    return this.reply(concatBytes(credential, CERTIFICATE, attestation));
  }

  private authenticate(challenge: Uint8Array, application: Uint8Array, handle: Uint8Array): Uint8Array {
    if (!equalBytes(handle, this.handleFor(application, handle.subarray(0, -HASH_LENGTH)))) return WRONG_DATA;
    this.counter += 1;
    const state = Uint8Array.of(USER_PRESENT, ...numberToBytesBE(this.counter, 4));
    const signature = sign(concatBytes(application, state, challenge), this.derive('key', application, handle));
    return this.reply(concatBytes(state, signature));
  }

  /** A handle proves itself to the token that made it, so the token stores nothing. */
  private handleFor(application: Uint8Array, nonce: Uint8Array): Uint8Array {
    return concatBytes(nonce, this.derive('handle', application, nonce));
  }

  private derive(purpose: string, ...inputs: Uint8Array[]): Uint8Array {
    return hmac(sha256, utf8ToBytes(this.secret), concatBytes(utf8ToBytes(purpose), ...inputs));
  }

  private reply(data: Uint8Array, length = PART_LENGTH): Uint8Array {
    this.unsent = data.subarray(length);
    // A count of 256 wraps to zero, which is how ISO 7816-4 writes it.
    const more = Uint8Array.of(MORE_DATA, Math.min(this.unsent.length, PART_LENGTH));
    return concatBytes(data.subarray(0, length), this.unsent.length > 0 ? more : NO_ERROR);
  }
}

/** What lies between a command's two lengths, in the short or the extended form. Undefined if they do not add up. */
function dataOf(body: Uint8Array): Uint8Array | undefined {
  const isExtended = body[0] === 0;
  const data = isExtended ? body.subarray(3, -2) : body.subarray(1, -1);
  const length = isExtended ? (body[1] << 8) | body[2] : body[0];
  return data.length === length ? data : undefined;
}

function sign(message: Uint8Array, privateKey: Uint8Array): Uint8Array {
  return p256.sign(message, privateKey, { format: 'der', lowS: false });
}
