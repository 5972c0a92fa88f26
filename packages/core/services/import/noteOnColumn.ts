import type { SqlColumn, SqlValue } from '@core/ports/sqlClient';
import { isNumeric } from '@core/ports/sqlType';
import { everyInSlices, type Pause } from './inSlices';
import { isFigure } from './spelling/notation';
import { AMOUNT, explainSerialDate, explainShortened, SHORTENED } from './spelling/spreadsheet';

const SAMPLE_VALUES = 100;
const LONGEST_QUOTE = 30;
/** Such as A17, which is no amount. */
const LETTERED_CODE = /^[a-z]+-?\d/i;
const DATE_NAME = /date|datum|fecha|^(day|time|born|created|modified|ordered|shipped)|[ _](at|on)$/i;
/** From 1927 to 2064. */
const LIKELY_SERIAL_DATE = /^[1-5]\d{4}([.,]\d+)?$/;

interface Note {
  value: string;
  text: string;
}

/** Why a CSV's column is not proposed as the user may expect, with a value that shows it. Takes its distinct values. */
export async function noteOnColumn(
  { name, type }: SqlColumn,
  values: SqlValue[],
  pause: Pause,
): Promise<Note | undefined> {
  const texts = values.filter((value) => typeof value === 'string').filter((text) => text !== '' && text !== 'NULL');
  if (type.name === 'nvarchar') return noteOnText(texts, pause);
  const areSerialDates =
    isNumeric(type) && DATE_NAME.test(name) && texts.every((text) => LIKELY_SERIAL_DATE.test(text));
  return areSerialDates ? { value: texts[0], text: explainSerialDate(texts[0]) } : undefined;
}

async function noteOnText(texts: string[], pause: Pause): Promise<Note | undefined> {
  const shortened = texts.find((text) => SHORTENED.test(text));
  if (shortened) return { value: shortened, text: explainShortened(shortened) };

  const sample = texts.slice(0, SAMPLE_VALUES);
  const figures = sample.filter((text) => isFigure(text) || (AMOUNT.test(text) && !LETTERED_CODE.test(text)));
  if (figures.length <= sample.length / 2) return undefined;

  let value = '';
  const areAllFigures = await everyInSlices(texts, pause, (text) => {
    value = text;
    return isFigure(text);
  });
  if (areAllFigures) return undefined;
  return {
    value,
    text: `“${value.slice(0, LONGEST_QUOTE)}” is not a plain number or date, so the column is read as text.`,
  };
}
