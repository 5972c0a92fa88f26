import { isUnicode, lengthOf } from '@core/ports/values/typeSizes';
import { quoteName } from '@core/tsql/quoteName';
import type { TableColumn, TableDescription } from '../../catalog/tableDescription';
import { columnNamed, shownColumns } from '../columns';
import { ColumnError } from '../rowErrors';
import { canSortBy, type Sort } from '../rowQuery';
import { comparable, isLarge, PREFIX_LENGTH, prefixOf, sizeOf } from './expressions';

/** The columns of an ORDER BY cannot exceed 8,060 bytes together. */
const MAX_ORDER_BYTES = 8000;
/** Of a decimal(38), the widest type that has no length. */
const WIDEST_SCALAR_BYTES = 17;

/** An order that is the same for every page. Ties break in the sort's direction, so that one index can serve both. */
export function orderBy(table: TableDescription, sort?: Sort): string {
  const candidates = table.key?.map((name) => columnNamed(table, name)) ?? shownColumns(table);
  const others = candidates.filter(({ name }) => name !== sort?.column);
  const tieBreakers = table.key ? others.map(({ name }) => quoteName(name)) : termsWithoutKey(others);
  const terms = sort ? [sortTerm(columnNamed(table, sort.column)), ...tieBreakers] : tieBreakers;
  return `ORDER BY ${terms.map((term) => (sort?.isDescending ? `${term} DESC` : term)).join(', ')}`;
}

function sortTerm(column: TableColumn): string {
  if (!canSortBy(column)) throw new ColumnError(column.name, `Values of type ${column.declaredType} have no order.`);
  return comparable(column);
}

/** As many columns as fit, with a long one counting by its start and its size. */
function termsWithoutKey(columns: TableColumn[]): string[] {
  const terms: string[] = [];
  let bytesLeft = MAX_ORDER_BYTES;
  for (const column of columns) {
    const hasLength = isLarge(column) || column.type.length !== undefined;
    const length = hasLength ? lengthOf(column.type) : WIDEST_SCALAR_BYTES;
    const bytes = Math.min(length, PREFIX_LENGTH + WIDEST_SCALAR_BYTES) * (isUnicode(column.type) ? 2 : 1);
    if (bytes > bytesLeft) continue;
    bytesLeft -= bytes;
    if (length > PREFIX_LENGTH) terms.push(prefixOf(column), sizeOf(column));
    else terms.push(quoteName(column.name));
  }
  return terms;
}
