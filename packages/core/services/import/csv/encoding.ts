import { CulvertError } from '@core/ports/errors';
import { getBOMEncoding, normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';
import { CODE_PAGES, type Encoding } from './layout';

const SAMPLE_BYTES = 4 * 1024;
export const LAST_ASCII = 0x7f;

/** chardet scores valid UTF-8 with few accents so, and may score a code page higher for the plain words around them. */
const VALID_UTF8_CONFIDENCE = 80;

/** chardet gives the ISO name unless the sample has a byte that only the Windows code page uses. */
const WINDOWS_NAMES: Record<string, Encoding> = {
  'ISO-8859-2': 'windows-1250',
  'ISO-8859-7': 'windows-1253',
  'ISO-8859-8': 'windows-1255',
};

/** The one Unicode encoding that the bytes show, or else every code page, with chardet's guesses first. */
export function possibleEncodings(bytes: Uint8Array): Encoding[] {
  const marked = getBOMEncoding(bytes);
  if (marked) return [marked];
  // Only the bytes outside ASCII tell encodings apart, so the sample is taken around the first of them.
  const first = bytes.findIndex((byte) => byte > LAST_ASCII);
  if (first < 0) return ['utf-8'];
  const guesses = analyse(bytes.subarray(Math.max(0, first - SAMPLE_BYTES), first + SAMPLE_BYTES));
  if (guesses.some(({ name, confidence }) => name === 'UTF-8' && confidence >= VALID_UTF8_CONFIDENCE)) return ['utf-8'];
  const guessed = guesses.flatMap(
    ({ name }) => WINDOWS_NAMES[name] ?? CODE_PAGES.filter((each) => each === normalizeEncoding(name)),
  );
  return [...new Set([...guessed, ...CODE_PAGES])];
}

export function decode(bytes: Uint8Array, encoding: Encoding): string {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw wrongEncoding(encoding);
  }
}

export function wrongEncoding(encoding: Encoding): CulvertError {
  return new CulvertError('invalid', `The file is not text in the encoding ${encoding.toUpperCase()}.`, {
    hint: 'Choose the encoding that it was saved in.',
  });
}
