import { SEPARATORS } from '../csv/layout';
import { forEachInSlices, type Pause } from '../inSlices';
import { type Doubts, placeOf, type SourceTable } from '../source';
import { DATE_ORDERS, respellDate } from './dates';
import { asFigure, type Notation } from './notation';
import { DECIMAL_MARKS, respellNumber } from './numbers';

interface Question<Option> {
  options: readonly [Option, Option];
  /** A quick test for the values that may depend on the answer. */
  concerns: RegExp;
  respell(text: string, option: Option): string | undefined;
}

/** Takes what was chosen, and finds the rest from the values that read only one way. */
export async function proposeNotation(
  table: SourceTable,
  chosen: Partial<Notation>,
  pause: Pause,
): Promise<{ notation: Notation; doubts: Doubts }> {
  // Four groups with points between them are an IP address.
  const numbers = { options: DECIMAL_MARKS, concerns: /^(?!(\d+\.){3}\d+$)[^.,]*[.,]\d/, respell: respellNumber };
  const dates = { options: DATE_ORDERS, concerns: /^\d\d?[-/.] ?\d\d?[-/.]/, respell: respellDate };
  const mark = chosen.decimalMark ? { option: chosen.decimalMark } : await answer(numbers, table, pause);
  const order = chosen.dateOrder ? { option: chosen.dateOrder } : await answer(dates, table, pause);
  // Whoever separates fields with commas writes 1.234 with a decimal point.
  const isPlainPoint = table.csv?.layout.separator === SEPARATORS.comma && mark.value?.includes('.');
  return {
    notation: { decimalMark: mark.option, dateOrder: order.option },
    doubts: { decimalMark: isPlainPoint ? undefined : mark.doubt, dateOrder: order.doubt },
  };
}

async function answer<Option>(
  question: Question<Option>,
  table: SourceTable,
  pause: Pause,
): Promise<{ option: Option; doubt?: string; value?: string }> {
  const surveys = [];
  for (const column of table.columns.keys()) surveys.push(await survey(question, table, column, pause));
  const telling = surveys.filter(({ isMostlyFigures }) => isMostlyFigures);
  const proven = question.options.filter((option) => telling.some((each) => each.proven.has(option)));
  const option = proven[0] ?? question.options[0];
  return proven.length === 1 ? { option } : { option, ...telling.find(({ twoWays }) => twoWays)?.twoWays };
}

/** What one column's values say. A stray number among words says nothing, which `isMostlyFigures` tells. */
async function survey<Option>(
  { options, concerns, respell }: Question<Option>,
  table: SourceTable,
  column: number,
  pause: Pause,
) {
  const proven = new Set<Option>();
  let twoWays: { doubt: string; value: string } | undefined;
  let figuresOverWords = 0;

  await forEachInSlices(table.rows, pause, (row) => {
    const cell = row[column];
    if (typeof cell !== 'string' || cell === '' || cell === 'NULL') return;
    const value = asFigure(cell);
    figuresOverWords += /^\W{0,2}\d/.test(value) ? 1 : -1;
    if (!concerns.test(value)) return;
    const one = respell(value, options[0]);
    const other = respell(value, options[1]);
    if (one === other) return;
    if (!one || !other) proven.add(one ? options[0] : options[1]);
    else
      twoWays ??= { value, doubt: `${placeOf(table, table.rows.indexOf(row))}: ${value} can be ${one} or ${other}.` };
  });
  return { proven, twoWays, isMostlyFigures: figuresOverWords >= 0 };
}
