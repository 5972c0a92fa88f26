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
  parameters: RoutineParameter[];
  definition: { text: string } | { hidden: 'encrypted' | 'noPermission' | 'clr' };
}

export function needsScript({ parameters }: Routine): boolean {
  return parameters.some(({ takes }) => takes !== 'value');
}
