import type { SqlType } from '@core/ports/sqlType';
import type { ObjectName } from './databaseObject';

/**
 * Why the server alone writes a column. `period` covers every GENERATED ALWAYS column, a ledger's too. A column set
 * counts as `computed`, because a write to it resets every sparse column.
 */
export type Generation = 'identity' | 'computed' | 'rowversion' | 'period';

export interface TableColumn {
  name: string;
  /** The system type, also of a column that is declared with an alias type. A rowversion is `binary(8)`. */
  type: SqlType;
  /** For people to read: `decimal(19,4)`, `rowversion`, or an alias type's own name. */
  declaredType: string;
  /** The type and collation as the server spells them, by which a change can tell that the column was altered. */
  shape?: string;
  isNullable: boolean;
  /** Always false in a view, although its base table's defaults apply. */
  hasDefault: boolean;
  /** The default's expression, such as `(getdate())`, if the login may see definitions. */
  default?: string;
  collation?: string;
  /** Of a char, varchar or text column. 65001 is UTF-8. */
  codePage?: number;
  generated?: Generation;
  /** `SELECT *` leaves it out. The hidden columns of a graph table cannot be selected at all. */
  isHidden: boolean;
  /** A login without UNMASK reads a stand-in for its value. */
  isMasked: boolean;
}

/** A primary key, unique constraint or unique index that holds for every row: never a filtered or disabled one. */
export interface UniqueKey {
  name: string;
  isPrimary: boolean;
  columns: string[];
}

export interface ForeignKey {
  name: string;
  columns: string[];
  referenced: ObjectName;
  /** In the order of `columns`. */
  referencedColumns: string[];
}

export type ReadOnlyReason =
  | 'noKey' // the table, or the view's base table, has no key
  | 'maskedKey' // what the login reads of the key could be another row's key
  | 'viewOfSeveralTables'
  | 'viewLacksKey' // the view leaves out part of its base table's key
  | 'viewWithoutBaseTable'; // it groups or combines rows, or the server does not say where they come from

/** The columns that single out a row for an edit, or why there are none. A unique key's column may hold NULL. */
export type Editing = { key: string[]; readOnly?: undefined } | { key?: undefined; readOnly: ReadOnlyReason };

/** A table or a view. */
export type TableDescription = ObjectName &
  Editing & {
    kind: 'table' | 'view';
    columns: TableColumn[];
    uniqueKeys: UniqueKey[];
    foreignKeys: ForeignKey[];
  };

/** Such as `decimal(19,4) NOT NULL`. */
export function declarationOf({ declaredType, isNullable }: TableColumn): string {
  return `${declaredType} ${isNullable ? 'NULL' : 'NOT NULL'}`;
}
