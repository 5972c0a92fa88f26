import { familyOf, type SqlTypeFamily } from '@core/ports/sqlType';
import type { TableColumn } from '../catalog/tableDescription';

export const PAGE_SIZE = 200;

export type FilterOperator = 'eq' | 'ne' | 'lt' | 'gt' | 'like' | 'isNull' | 'notNull';

export interface FilterRule {
  column: string;
  op: FilterOperator;
  /** For `like`, a pattern with T-SQL's wildcards. */
  value?: string;
}

export interface Sort {
  column: string;
  isDescending: boolean;
}

export interface RowQuery {
  /** They combine with AND. */
  filters?: FilterRule[];
  sort?: Sort;
}

const ORDERED: FilterOperator[] = ['eq', 'ne', 'lt', 'gt'];

/** `like` is offered where the server can write a value as the grid shows it. */
const COMPARISONS: Record<SqlTypeFamily, FilterOperator[]> = {
  bit: ['eq', 'ne'],
  integer: [...ORDERED, 'like'],
  decimal: [...ORDERED, 'like'],
  float: ORDERED,
  date: [...ORDERED, 'like'],
  time: [...ORDERED, 'like'],
  text: [...ORDERED, 'like'],
  xml: ['eq', 'ne', 'like'],
  binary: ORDERED,
  guid: ['eq', 'ne', 'like'],
  variant: ['eq', 'ne', 'like'],
  spatial: [],
  clr: ORDERED,
};

export function canSortBy({ type }: TableColumn): boolean {
  return familyOf(type) !== 'spatial' && type.name !== 'udt';
}

export function operatorsFor(column: TableColumn): FilterOperator[] {
  const comparisons = canSortBy(column) ? COMPARISONS[familyOf(column.type)] : [];
  return [...comparisons, 'isNull', 'notNull'];
}
