import type { SqlColumn, SqlRow } from '@core/ports/sqlClient';
import type { SqlTypeName } from '@core/ports/sqlType';
import { exactText } from '@core/values/exactText';
import { valueText } from '@core/values/valueText';
import { type CellWriter, rowConverter } from './cells';
import type { Format } from './format';
import { textWriter } from './textWriter';

/** Readers take a JSON number as a double, so bigint, decimal and money go as strings. */
const FITS_A_DOUBLE: SqlTypeName[] = ['tinyint', 'smallint', 'int', 'real', 'float'];

function valueWriter({ type }: SqlColumn): CellWriter<string> {
  if (type.name === 'bit') return (value) => String(value === '1');
  return FITS_A_DOUBLE.includes(type.name) ? valueText : (value) => JSON.stringify(exactText(type, value));
}

/** Made as text, because an object would move a column named `2026` to the front. */
function objectWriter(columns: SqlColumn[]): (row: SqlRow) => string {
  const keys = columns.map(({ name }) => JSON.stringify(name));
  const valuesOf = rowConverter(columns, valueWriter);
  return (row) => {
    const members = valuesOf(row).map((value, at) => `${keys[at]}:${value ?? 'null'}`);
    return `{${members.join(',')}}`;
  };
}

export const json: Format = {
  mimeType: 'application/json',
  start: (target) =>
    textWriter(target, { head: '[\n', row: objectWriter(target.columns), between: ',\n', foot: '\n]\n' }),
};

export const ndjson: Format = {
  mimeType: 'application/x-ndjson',
  start(target) {
    const objectOf = objectWriter(target.columns);
    return textWriter(target, { row: (row) => `${objectOf(row)}\n` });
  },
};
