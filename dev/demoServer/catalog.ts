import type { SqlColumn } from '@core/ports/sqlClient';
import type { SqlType } from '@core/ports/sqlType';

export interface Column extends SqlColumn {
  nullable: boolean;
  /** The constraint's name, and its T-SQL expression. */
  default?: { name: string; definition: string };
  identity?: { next: bigint; step: bigint };
  /** A T-SQL expression. SQLite stores no such column. */
  computed?: string;
  rowversion?: boolean;
}

export interface Key {
  name: string;
  /** Otherwise it is a unique constraint. */
  primary: boolean;
  columns: string[];
}

export interface ForeignKey {
  name: string;
  columns: string[];
  referencedTable: Table;
  referencedColumns: string[];
  cascadesDelete: boolean;
}

export interface ObjectName {
  schema: string;
  name: string;
}

export interface Table extends ObjectName {
  kind: 'table';
  id: number;
  columns: Column[];
  keys: Key[];
  foreignKeys: ForeignKey[];
}

export interface View extends ObjectName {
  kind: 'view';
  id: number;
  columns: SqlColumn[];
  /** The whole CREATE statement. */
  definition: string;
  /** Its SELECT. */
  body: string;
  /** Set when the view only picks columns of one table, which makes it updatable. */
  baseTable?: Table;
}

export interface RoutineParameter extends SqlColumn {
  output: boolean;
  /** A T-SQL expression. */
  default?: string;
}

export interface Routine extends ObjectName {
  kind: 'procedure' | 'scalarFunction' | 'tableFunction';
  id: number;
  parameters: RoutineParameter[];
  /** For a scalar function. */
  returns?: SqlType;
  /** The whole CREATE statement. */
  definition: string;
  /** A procedure's statements, or what follows a function's RETURN. */
  body: string;
}

export type CatalogObject = Table | View | Routine;

export const sameName = (left: string, right: string) => left.toLowerCase() === right.toLowerCase();
export const fullName = ({ schema, name }: ObjectName) => `${schema}.${name}`;
export const isTemporary = ({ name }: ObjectName) => name.startsWith('#');

export function findNamed<T extends { name: string }>(items: T[], name: string): T | undefined {
  return items.find((item) => sameName(item.name, name));
}

export function objectName(parts: string[]): ObjectName {
  return { schema: parts.at(-2) ?? 'dbo', name: parts[parts.length - 1] };
}

export function findObject<T extends ObjectName>(objects: T[], { schema, name }: ObjectName): T | undefined {
  return objects.find((object) => sameName(object.schema, schema) && sameName(object.name, name));
}

/** What the shop database holds, as plain objects that handlers may read and change. */
export class Catalog {
  schemas = ['dbo'];
  objects: CatalogObject[] = [];
  private lastId = 1000;
  private lastRowVersion = 2000n;

  get tables(): Table[] {
    return this.objects.filter((object) => object.kind === 'table');
  }

  get views(): View[] {
    return this.objects.filter((object) => object.kind === 'view');
  }

  get routines(): Routine[] {
    return this.objects.filter((object) => 'parameters' in object);
  }

  nextId(): number {
    return ++this.lastId;
  }

  nextRowVersion(): Uint8Array {
    const bytes = Buffer.alloc(8);
    this.lastRowVersion += 1n;
    bytes.writeBigUInt64BE(this.lastRowVersion);
    return bytes;
  }
}
