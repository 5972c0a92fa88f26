import { CulvertError } from '@core/ports/errors';
import { getBOMEncoding, normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';
import { type CsvLayout, ENCODINGS } from './layout';

type Encoding = CsvLayout['encoding'];

const SAMPLE_BYTES = 4 * 1024;
const LAST_ASCII = 0x7f;
const WORD_OUTSIDE_ASCII = /[a-z]{0,12}[\u0080-\uffff][a-z\u0080-\uffff]{0,12}/i;
const READINGS_SHOWN = 4;

/** chardet scores valid UTF-8 with few accents so, and may score a code page higher for the plain words around them. */
const VALID_UTF8_CONFIDENCE = 80;
const LEAST_CONFIDENCE = 20;
const CLEAR_LEAD = 3;

/** chardet scores these mostly by the ASCII words, which say nothing about the accents. */
const LATIN: Encoding[] = ['windows-1250', 'windows-1252', 'windows-1254', 'windows-1257', 'windows-1258'];

/** Too odd for the locale to settle: unused codes, the letters that Turkish replaces, or four accents in a row. */
const RARE_IN_WESTERN = /[\u0080-\u009fðýþ]|[\u0080-\uffff]{4}/i;

/** chardet gives the ISO name unless the sample has a byte that only the Windows code page uses. */
const WINDOWS_NAMES: Record<string, Encoding> = {
  'ISO-8859-2': 'windows-1250',
  'ISO-8859-7': 'windows-1253',
  'ISO-8859-8': 'windows-1255',
};

/** What Windows saves text in, for the languages where that is not windows-1252. */
const LOCAL_ENCODINGS: [RegExp, Encoding][] = [
  [/^(bs|cs|hr|hu|pl|ro|sk|sl|sq|sr-Latn)\b/, 'windows-1250'],
  [/^(be|bg|kk|mk|ru|sr|uk)\b/, 'windows-1251'],
  [/^el\b/, 'windows-1253'],
  [/^(az|tr)\b/, 'windows-1254'],
  [/^he\b/, 'windows-1255'],
  [/^(ar|fa|ur)\b/, 'windows-1256'],
  [/^(et|lt|lv)\b/, 'windows-1257'],
  [/^vi\b/, 'windows-1258'],
  [/^th\b/, 'windows-874'],
  [/^ja\b/, 'shift_jis'],
  [/^ko\b/, 'euc-kr'],
  [/^zh-(Hant|HK|MO|TW)\b/, 'big5'],
  [/^zh\b/, 'gb18030'],
];

/** Where chardet is unsure and the locale does not settle it, this stays UTF-8, so that `decode` asks. */
export function proposeEncoding(bytes: Uint8Array, locale: string): Encoding {
  return getBOMEncoding(bytes) ?? sureEncoding(sampleOf(bytes), locale) ?? 'utf-8';
}

function sureEncoding(sample: Uint8Array, locale: string): Encoding | undefined {
  if (sample.length === 0) return undefined;
  const all = candidatesFor(sample);
  if (all.some(({ encoding, confidence }) => encoding === 'utf-8' && confidence >= VALID_UTF8_CONFIDENCE))
    return 'utf-8';
  const [best, next] = all;
  if (!best || best.confidence < LEAST_CONFIDENCE) return undefined;
  const isClear = best.confidence >= CLEAR_LEAD * (next?.confidence ?? 0);
  if (isClear && best.encoding && !LATIN.includes(best.encoding)) return best.encoding;

  const local = LOCAL_ENCODINGS.find(([languages]) => languages.test(locale))?.[1] ?? 'windows-1252';
  if (local === 'windows-1252' && RARE_IN_WESTERN.test(new TextDecoder(local).decode(sample))) return undefined;
  const least = Math.max(LEAST_CONFIDENCE, best.confidence / CLEAR_LEAD);
  return all.find(({ encoding, confidence }) => encoding === local && confidence >= least)?.encoding;
}

export function decode(bytes: Uint8Array, encoding: Encoding): string {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw wrongEncoding(encoding, readingsOf(sampleOf(bytes)));
  }
}

export function wrongEncoding(encoding: Encoding, readings: string[] = []): CulvertError {
  const examples = readings.length > 0 ? ` It reads ${readings.join(', ')}.` : '';
  return new CulvertError('invalid', `The file is not text in the encoding ${encoding.toUpperCase()}.`, {
    hint: `Choose the encoding that it was saved in.${examples}`,
  });
}

/** One word as the likeliest encodings spell it, such as `Søren in windows-1252`. */
function readingsOf(sample: Uint8Array): string[] {
  const readings = candidatesFor(sample).flatMap(({ encoding }) => {
    const word = encoding && WORD_OUTSIDE_ASCII.exec(new TextDecoder(encoding).decode(sample))?.[0];
    return word && encoding !== 'utf-8' && !word.includes('\ufffd') ? [`${word} in ${encoding}`] : [];
  });
  return readings.slice(0, READINGS_SHOWN);
}

/** Only the bytes outside ASCII tell encodings apart, so the sample is taken around the first of them, if any. */
function sampleOf(bytes: Uint8Array): Uint8Array {
  const first = bytes.findIndex((byte) => byte > LAST_ASCII);
  return first < 0 ? new Uint8Array() : bytes.subarray(Math.max(0, first - SAMPLE_BYTES), first + SAMPLE_BYTES);
}

/** Likeliest first. One that the wizard does not offer has no `encoding`. */
function candidatesFor(sample: Uint8Array): { encoding?: Encoding; confidence: number }[] {
  return analyse(sample).map(({ name, confidence }) => ({
    encoding: WINDOWS_NAMES[name] ?? ENCODINGS.find((each) => each === normalizeEncoding(name)),
    confidence,
  }));
}
