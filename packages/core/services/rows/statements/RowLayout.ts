import type { SqlRow, SqlValue } from '@core/ports/sqlClient';
import { quoteName } from '@core/tsql/quoteName';
import { valueText } from '@core/values/valueText';
import type { TableColumn, TableDescription } from '../../catalog/tableDescription';
import { shownColumns } from '../columns';
import type { Cell, Row, RowPlace, RowRef } from '../row';
import { isLarge, PREFIX_LENGTH, prefixOf, sizeOf } from './expressions';
import { readVariantBase, variantProperties } from './variantBase';

interface Slot {
  column: TableColumn;
  /** It comes as a prefix and a size. */
  mayBeCut: boolean;
  /** Where its values start and end in the select list. */
  start: number;
  end: number;
}

/** The select list that rows of a table are read with, and how to make a `Row` of what it gives. */
export class RowLayout {
  private readonly slots: Slot[] = [];
  private readonly expressions: string[] = [];
  private readonly keySlots: Slot[];
  private readonly variantSlots: Slot[];

  constructor(table: TableDescription) {
    const key = table.key ?? [];
    for (const column of shownColumns(table)) this.add(column, isLarge(column) && !key.includes(column.name));
    this.keySlots = this.slots.filter(({ column }) => key.includes(column.name));
    this.variantSlots = this.slots.filter(({ column }) => column.type.name === 'sql_variant');
    if (table.key) this.expressions.push(zeroIfMasked(table.key));
  }

  get selectList(): string {
    return this.expressions.join(', ');
  }

  /** A row of a table that has a key. */
  read(values: SqlRow): Row {
    const key = this.keySlots.map(({ column, start }) => ({ name: column.name, value: asText(values[start]) }));
    const variants = this.variantSlots.flatMap(
      ({ column, start, end }) => readVariantBase(column.name, values.slice(start + 1, end)) ?? [],
    );
    const isMasked = values[this.expressions.length - 1] === '0';
    return { cells: this.cellsOf(values), ref: isMasked ? { key, variants, isMasked } : { key, variants } };
  }

  /** A row of a table that has none. */
  readAt(values: SqlRow, place: Omit<RowPlace, 'shown'>): Row {
    return { cells: this.cellsOf(values), ref: { place: { ...place, shown: shownText(values) } } };
  }

  /** Whether these values are those of the row that `ref` stands for. */
  isRow(ref: RowRef, values: SqlRow): boolean {
    if ('place' in ref) return shownText(values) === ref.place.shown;
    return this.keySlots.every(({ start }, at) => asText(values[start]) === ref.key[at].value);
  }

  private cellsOf(values: SqlRow): Cell[] {
    return this.slots.map(({ mayBeCut, start }) => {
      const value = values[start];
      if (!mayBeCut || value === null) return value;
      const size = Number(values[start + 1]);
      return size > PREFIX_LENGTH ? { prefix: value, size } : value;
    });
  }

  private add(column: TableColumn, mayBeCut: boolean): void {
    const start = this.expressions.length;
    if (mayBeCut) this.expressions.push(prefixOf(column), sizeOf(column));
    else this.expressions.push(quoteName(column.name));
    if (column.type.name === 'sql_variant') this.expressions.push(...variantProperties(column.name));
    this.slots.push({ column, mayBeCut, start, end: this.expressions.length });
  }
}

/**
 * The catalog misses the mask behind a computed column, or behind a view whose table the login may not see. But the
 * server masks every expression of a masked column, and a masked number is 0, which this one otherwise never is.
 */
function zeroIfMasked(key: string[]): string {
  return `1 + ${key.map((name) => `ISNULL(DATALENGTH(${quoteName(name)}), 0)`).join(' + ')}`;
}

export function shownText(values: SqlRow): string {
  return JSON.stringify(values.map(asText));
}

function asText(value: SqlValue): string | null {
  return value === null ? null : valueText(value);
}
