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

/** chardet calls most files with English headers Western. Text with any of these puts that in doubt. */
const RARE_IN_WESTERN = /[\u0080-\u009fðýþ]|[\u0080-\uffff]{4}/i;

/** chardet gives the ISO name unless the sample has a byte that only the Windows code page uses. */
const WINDOWS_NAMES: Record<string, Encoding> = {
  'ISO-8859-2': 'windows-1250',
  'ISO-8859-7': 'windows-1253',
  'ISO-8859-8': 'windows-1255',
};

/** The byte-order mark, or chardet's answer. Where that is in doubt this stays UTF-8, so that `decode` asks. */
export function proposeEncoding(bytes: Uint8Array): Encoding {
  return getBOMEncoding(bytes) ?? sureAnswer(sampleOf(bytes)) ?? 'utf-8';
}

function sureAnswer(sample: Uint8Array): Encoding | undefined {
  if (sample.length === 0) return undefined;
  const all = candidatesFor(sample);
  const isUtf8 = all.some(({ encoding, confidence }) => encoding === 'utf-8' && confidence >= VALID_UTF8_CONFIDENCE);
  if (isUtf8) return 'utf-8';

  const [best, next] = all;
  if (!best || best.confidence < LEAST_CONFIDENCE) return undefined;
  const { encoding, confidence } = best;
  const isSure =
    encoding === 'windows-1252'
      ? !RARE_IN_WESTERN.test(new TextDecoder(encoding).decode(sample))
      : confidence >= CLEAR_LEAD * (next?.confidence ?? 0);
  return isSure ? encoding : undefined;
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
