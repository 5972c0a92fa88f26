import type { SqlParameter, SqlValue } from '@core/ports/sqlClient';
import { formatSqlType, type SqlType, type SqlTypeName } from '@core/ports/sqlType';
import { variantBaseType } from '@core/ports/values/strings';
import { lengthOf, MAX_SIZED_BYTES } from '@core/ports/values/typeSizes';
import type { TableColumn } from '../../catalog/tableDescription';
import { fitToColumn } from '../columnValue';
import { ColumnError } from '../rowErrors';

export const LONGEST_NVARCHAR = MAX_SIZED_BYTES / 2;

/** No variable can have these types, and the server converts to each from its (max) type. */
const MAX_TYPES: Partial<Record<SqlTypeName, SqlTypeName>> = {
  text: 'varchar',
  ntext: 'nvarchar',
  image: 'varbinary',
  udt: 'varbinary',
};

/** The parameters of one statement. Each method adds one, and gives the SQL that stands for its value. */
export class Parameters {
  readonly list: SqlParameter[] = [];

  add(type: SqlType, value: SqlValue): string {
    const name = `@p${this.list.length + 1}`;
    this.list.push({ name, type, value });
    return name;
  }

  /**
   * A value of the column's own type, to store or to compare with, so the server converts no column and can seek.
   * Throws a `ColumnError` for one that does not fit.
   */
  addFor(column: TableColumn, given: SqlValue): string {
    const value = fitToColumn(column, given);
    const type = column.type.name === 'sql_variant' ? variantBaseType(value ?? '') : variableType(column.type);
    if (!column.codePage) return `${this.add(type, value)}${collateClause(column)}`;

    // A varchar parameter has the database's code page, which need not be the column's.
    const length = lengthOf(type) <= LONGEST_NVARCHAR ? type.length : 'max';
    return `CAST(${this.add({ name: 'nvarchar', length }, value)}${collateClause(column)} AS ${formatSqlType(type)})`;
  }
}

export function variableType(type: SqlType): SqlType {
  const name = MAX_TYPES[type.name];
  return name ? { name, length: 'max' } : type;
}

/** A collation's name cannot be quoted, so it is checked instead. */
export function collateClause({ name, collation }: TableColumn): string {
  if (collation === undefined) return '';
  if (!/^\w+$/.test(collation)) throw new ColumnError(name, `The column has the unknown collation ${collation}.`);
  return ` COLLATE ${collation}`;
}
