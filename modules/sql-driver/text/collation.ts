import { CulvertError } from '@core/ports/errors';
import { UTF8 } from '@core/ports/values/codePage';
import type { ByteReader } from '../bytes/byteReader';

/** The five bytes of [MS-TDS] 2.2.5.1.2: a locale, flags, and the sort id of a SQL collation. */
export type Collation = Uint8Array;

const COLLATION_LENGTH = 5;
const UTF8_FLAG = 0x04;
const PRIMARY_LANGUAGE_MASK = 0x3ff;
const WESTERN = 1252;

/** SQL_Latin1_General_CP1_CI_AS, until the server names its own. */
export const DEFAULT_COLLATION: Collation = Uint8Array.of(0x09, 0x04, 0xd0, 0x00, 0x34);

const SORT_IDS: [first: number, last: number, codePage: number][] = [
  [30, 35, 437],
  [40, 49, 850],
  [50, 54, 1252],
  [55, 62, 850],
  [71, 75, 1252],
  [80, 98, 1250],
  [104, 108, 1251],
  [112, 124, 1253],
  [128, 130, 1254],
  [136, 138, 1255],
  [144, 146, 1256],
  [152, 160, 1257],
  [183, 186, 1252],
  [192, 193, 932],
  [194, 195, 949],
  [196, 197, 950],
  [198, 199, 936],
  [200, 200, 932],
  [201, 201, 949],
  [202, 202, 950],
  [203, 203, 936],
  [204, 206, 874],
  [210, 217, 1252],
];

/** Locales whose script is not the usual one for their language. */
const LOCALES: [codePage: number, localeIds: number[]][] = [
  [950, [0x0404, 0x0c04, 0x1404]], // Chinese of Taiwan, Hong Kong and Macao
  [1251, [0x0c1a, 0x1c1a, 0x201a, 0x082c, 0x0843]], // Serbian, Bosnian, Azeri and Uzbek in Cyrillic
];

/** By the primary language ids of [MS-LCID]. Any other language that allows varchar is Western. */
const LANGUAGES: [codePage: number, languageIds: number[]][] = [
  [874, [0x1e]],
  [932, [0x11]],
  [936, [0x04]],
  [949, [0x12]],
  [1250, [0x05, 0x0e, 0x15, 0x18, 0x1a, 0x1b, 0x1c, 0x24, 0x42]],
  [1251, [0x02, 0x19, 0x22, 0x23, 0x28, 0x2f, 0x3f, 0x40, 0x44, 0x50, 0x6d, 0x85]],
  [1253, [0x08]],
  [1254, [0x1f, 0x2c, 0x43]],
  [1255, [0x0d]],
  [1256, [0x01, 0x20, 0x29, 0x80, 0x8c]],
  [1257, [0x25, 0x26, 0x27]],
  [1258, [0x2a]],
];

export function readCollation(input: ByteReader): Collation {
  return input.bytes(COLLATION_LENGTH).slice();
}

function codePageOfSortId(sortId: number): number {
  const match = SORT_IDS.find(([first, last]) => sortId >= first && sortId <= last);
  if (match) return match[2];
  throw new CulvertError('protocol', `The server uses a collation that Culvert does not know (sort id ${sortId}).`, {
    hint: 'Cast the text to nvarchar.',
  });
}

export function codePageOf([localeLow, localeHigh, , flags, sortId]: Collation): number {
  if (flags & UTF8_FLAG) return UTF8;
  if (sortId !== 0) return codePageOfSortId(sortId);
  const locale = localeLow | (localeHigh << 8);
  const match =
    LOCALES.find(([, ids]) => ids.includes(locale)) ??
    LANGUAGES.find(([, ids]) => ids.includes(locale & PRIMARY_LANGUAGE_MASK));
  return match?.[0] ?? WESTERN;
}
