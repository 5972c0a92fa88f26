import { createSinglebyteDecoder, createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { utf8fromString, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import iconv from 'iconv-lite';
import { tableDecoder } from './tableDecoder';

export const UTF8 = 65001;

export interface Codec {
  decode(bytes: Uint8Array): string;
  /** Throws when the code page lacks one of the characters. */
  encode(text: string): Uint8Array;
}

const isWindowsSingleByte = (codePage: number) => codePage === 874 || (codePage >= 1250 && codePage <= 1258);

/** Unlike iconv-lite, these keep the unassigned bytes (such as 0x9D) as SQL Server does, and need no Buffer. */
function windowsCodec(encoding: string): Codec {
  return { decode: createSinglebyteDecoder(encoding, true), encode: createSinglebyteEncoder(encoding) };
}

/** The DOS and East Asian code pages. */
function iconvCodec(encoding: string): Codec {
  const decode = tableDecoder((character) => iconv.decode(character, encoding));
  return {
    decode,
    encode(text) {
      const bytes = iconv.encode(text, encoding);
      if (decode(bytes) !== text) throw new RangeError(`${encoding} cannot hold the text.`);
      return bytes;
    },
  };
}

const codecs: Record<number, Codec | undefined> = {
  [UTF8]: { decode: utf8toStringLoose, encode: (text) => utf8fromString(text) },
};

export function codecFor(codePage: number): Codec {
  codecs[codePage] ??= isWindowsSingleByte(codePage)
    ? windowsCodec(`windows-${codePage}`)
    : iconvCodec(`cp${codePage}`);
  return codecs[codePage];
}
