import type { SqlType } from '@core/ports/sqlType';
import type { DatabaseObject, ObjectName } from '../catalog/databaseObject';

export interface RoutineParameter {
  /** With its `@`. */
  name: string;
  /** A form can give only a value. The other two need a script. */
  takes: 'value' | 'table' | 'cursor';
  type: SqlType;
  isOutput: boolean;
  /** Undefined where that cannot be known, because the definition is hidden. */
  hasDefault?: boolean;
  /** As the definition writes it. */
  default?: string;
  /** With the columns that take a value. Absent if the login may not see the type. */
  tableType?: ObjectName & { columns: string[] };
}

export interface Routine extends DatabaseObject {
  /** By the server's clock. A call that finds another time knows that the parameters may have changed. */
  modifiedAt: string;
  parameters: RoutineParameter[];
  definition: { text: string } | { hidden: 'encrypted' | 'noPermission' | 'clr' };
}

/** `wanted`, which is in lower case, or something like it that no parameter is called. */
export function unusedVariable({ parameters }: Routine, wanted: string): string {
  let variable = wanted;
  while (parameters.some(({ name }) => name.toLowerCase() === variable)) variable += '_';
  return variable;
}

/** Where a call puts a procedure's return value. */
export function statusVariable(routine: Routine): string {
  return unusedVariable(routine, '@return_value');
}

export function needsScript({ parameters }: Routine): boolean {
  return parameters.some(({ takes }) => takes !== 'value');
}
