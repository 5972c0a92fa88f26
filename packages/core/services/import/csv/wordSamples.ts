import { TextDecoder } from '@exodus/bytes/encoding.js';
import { LAST_ASCII } from './encoding';
import type { Encoding } from './layout';

/** A few of a file's words as one encoding reads them. No file names its code page, so the user picks by these. */
export interface WordSample {
  encoding: Encoding;
  words: string;
}

const LONGEST_WORD_BYTES = 48;
/** What a decoder gives for bytes that its encoding does not use, or leaves to private use. */
const NO_CHARACTER = /[\u0080-\u009f\ue000-\uefff\ufffd]/;

/** For each encoding that can read the words. Two that read the file's letters differently get different samples. */
export function sampleWords(bytes: Uint8Array, encodings: Encoding[]): WordSample[] {
  const words = wordForEachByte(bytes);
  const readings = encodings
    .map((encoding) => ({ encoding, texts: words.map((word) => readWord(word, encoding)) }))
    .filter(({ texts }) => !texts.some((text) => NO_CHARACTER.test(text)));

  const countWays = (places: number[]) => new Set(readings.map(({ texts }) => join(texts, places))).size;
  const telling = [0];
  for (const at of words.keys()) if (countWays([...telling, at]) > countWays(telling)) telling.push(at);
  return readings.map(({ encoding, texts }) => ({ encoding, words: join(texts, telling) }));
}

/** As a stream, since a long word may be cut within a letter. */
function readWord(word: Uint8Array, encoding: Encoding): string {
  return new TextDecoder(encoding).decode(word, { stream: true });
}

function join(texts: string[], places: number[]): string {
  return places.map((at) => texts[at]).join(', ');
}

/** For each byte outside ASCII, the first word that has it. */
function wordForEachByte(bytes: Uint8Array): Uint8Array[] {
  const firstPlaces = new Map<number, number>();
  for (let at = 0; at < bytes.length; at++) {
    if (bytes[at] > LAST_ASCII && !firstPlaces.has(bytes[at])) firstPlaces.set(bytes[at], at);
  }
  const words: Uint8Array[] = [];
  let end = 0;
  for (let start of firstPlaces.values()) {
    if (start < end) continue;
    end = start;
    while (isInWord(bytes, start - 1)) start--;
    while (isInWord(bytes, end)) end++;
    words.push(bytes.subarray(start, Math.min(end, start + LONGEST_WORD_BYTES)));
  }
  return words;
}

/** In an East Asian code page, a sign from `@` on can be the second half of a letter. */
function isInWord(bytes: Uint8Array, at: number): boolean {
  const character = String.fromCharCode(bytes[at]);
  return /[\w\x80-\xff]/.test(character) || (character >= '@' && bytes[at - 1] > LAST_ASCII);
}
