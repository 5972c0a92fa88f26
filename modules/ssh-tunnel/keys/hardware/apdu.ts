import { pulledAway, type Transceive } from '@core/ports/nfcReader';
import { concatBytes } from '@noble/hashes/utils.js';

// ISO 7816-4, as the FIDO U2F NFC Protocol uses it.

const CLASS = 0x00;
const GET_RESPONSE = 0xc0;
const MORE_DATA = 0x61;
const MAX_SHORT_LENGTH = 255;
/** A registration, the longest response, takes about five. */
const MAX_PARTS = 64;

export interface Command {
  instruction: number;
  p1: number;
  data: Uint8Array;
}

export interface Response {
  status: number;
  data: Uint8Array;
}

/** Sends a command, and gathers a response that comes in parts. */
export async function send(transceive: Transceive, command: Command): Promise<Response> {
  const parts: Uint8Array[] = [];
  for (let next = encode(command); ;) {
    const reply = await transceive(next);
    if (reply.length < 2) throw pulledAway();
    const [sw1, sw2] = reply.subarray(-2);
    parts.push(reply.subarray(0, -2));
    if (sw1 !== MORE_DATA || parts.length === MAX_PARTS)
      return { status: (sw1 << 8) | sw2, data: concatBytes(...parts) };
    next = Uint8Array.of(CLASS, GET_RESPONSE, 0, 0, sw2);
  }
}

/** Short wherever the data fits, since some phones cannot send the extended form. The last zeros ask for all there is. */
function encode({ instruction, p1, data }: Command): Uint8Array {
  const header = [CLASS, instruction, p1, 0];
  if (data.length <= MAX_SHORT_LENGTH) return Uint8Array.of(...header, data.length, ...data, 0);
  return Uint8Array.of(...header, 0, data.length >> 8, data.length, ...data, 0, 0);
}
