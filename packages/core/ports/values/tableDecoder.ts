type Decoder = (bytes: Uint8Array) => string;

const REPLACEMENT = 0xfffd;
const FIRST_TRAIL_BYTE = 0x40;
/** Well below the number of arguments that a call can have. */
const PIECE_BYTES = 4096;

/**
 * Decodes a code page whose characters take one or two bytes, and asks `decodeSlowly` about each of them only once.
 * iconv-lite works through Buffer, which on the phone is JavaScript and too slow to run for every cell.
 */
export function tableDecoder(decodeSlowly: Decoder): Decoder {
  const unitOf = (...character: number[]) => decodeSlowly(Uint8Array.from(character)).charCodeAt(0);
  const singles = Array.from({ length: 0x100 }, (_, byte) => unitOf(byte));
  const pairs = new Uint16Array(0x10000);

  return (bytes) => {
    const { length } = bytes;
    let text = '';
    for (let at = 0; at < length;) {
      const units: number[] = [];
      for (const end = Math.min(length, at + PIECE_BYTES); at < end; at++) {
        const lead = bytes[at];
        if (singles[lead] === REPLACEMENT && bytes[at + 1] >= FIRST_TRAIL_BYTE) {
          const pair = (lead << 8) | bytes[++at];
          pairs[pair] ||= unitOf(lead, bytes[at]);
          units.push(pairs[pair]);
        } else {
          units.push(singles[lead]);
        }
      }
      text += String.fromCharCode.apply(null, units);
    }
    return text;
  };
}
