import iconv from 'iconv-lite';

export const UTF8 = 65001;

export interface Codec {
  decode(bytes: Uint8Array): string;
  /** Throws when the code page lacks one of the characters. */
  encode(text: string): Uint8Array;
}

export function codecFor(codePage: number): Codec {
  const encoding = codePage === UTF8 ? 'utf8' : `cp${codePage}`;
  const decode = (bytes: Uint8Array) => iconv.decode(bytes, encoding, { stripBOM: false });
  return {
    decode,
    encode(text) {
      const bytes = iconv.encode(text, encoding);
      if (decode(bytes) !== text) throw new RangeError(`${encoding} cannot hold the text.`);
      return bytes;
    },
  };
}
