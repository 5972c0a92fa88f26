import type { SqlValue } from '@core/ports/sqlClient';
import type { TableColumn } from '../catalog/tableDescription';
import type { RowQuery } from './rowQuery';

/** The start of a large value. It is no `SqlValue`, so it cannot be sent back in the whole value's place. */
export interface CutValue {
  prefix: string | Uint8Array;
  /** Of the whole value, in bytes. */
  size: number;
}

export type Cell = SqlValue | CutValue;

export function isCut(cell: Cell): cell is CutValue {
  return typeof cell === 'object' && cell !== null && 'prefix' in cell;
}

/** What one sql_variant cell holds, under its column's name. */
export type VariantBase = Pick<TableColumn, 'name' | 'type' | 'collation' | 'codePage'>;

/** Where a row without a key was, and what it showed, which tells whether it is still there. */
export interface RowPlace extends RowQuery {
  position: number;
  shown: string;
}

interface RowKey {
  key: { name: string; value: string | null }[];
  variants: VariantBase[];
  /** The login read a stand-in for the key, which may be another row's. */
  isMasked?: true;
}

/** How to find a row again. It is plain data, so a route can carry it. */
export type RowRef = RowKey | { place: RowPlace };

export interface Row {
  /** In the order of `shownColumns`. */
  cells: Cell[];
  ref: RowRef;
}

export interface RowPage {
  rows: Row[];
  hasMore: boolean;
}

/** The third choice, beside NULL and a value. */
export const DEFAULT = Symbol('DEFAULT');

export interface Change {
  column: string;
  /** A binary column also takes text such as `0x1F`, and a hierarchyid its path. */
  value: SqlValue | typeof DEFAULT;
}
