import { quoteWhereNeeded, unquoteName } from '@core/tsql/quoteName';
import type { XmlElement } from './xml';

/** The dotted name of the object, index or column that an element refers to. */
export function nameOf({ attributes: { Schema, Table, Index, Column } }: XmlElement): string {
  return quoteWhereNeeded(...[Schema, Table, Index, Column].flatMap((part) => (part ? unquoteName(part) : [])));
}
