import { StagedError } from '@core/ports/errors';
import type { SqlRow } from '@core/ports/sqlClient';
import type { ResultSet } from '@core/results/resultSet';

/** One row of a reply to the app's own SQL, read by column name. */
export class Fields {
  constructor(
    private readonly positions: Map<string, number>,
    private readonly row: SqlRow,
  ) {}

  optionalText(name: string): string | undefined {
    const value = this.row[this.positions.get(name) ?? -1];
    if (value === null) return undefined;
    if (typeof value !== 'string') throw unexpectedReply(name);
    return value;
  }

  text(name: string): string {
    const value = this.optionalText(name);
    if (value === undefined) throw unexpectedReply(name);
    return value;
  }

  optionalNumber(name: string): number | undefined {
    const value = this.optionalText(name);
    return value === undefined ? undefined : Number(value);
  }

  number(name: string): number {
    return Number(this.text(name));
  }

  /** NULL counts as false. */
  flag(name: string): boolean {
    return this.optionalText(name) === '1';
  }
}

/** Makes a record of each row. A missing result set, a missing column and an unexpected NULL all fail. */
export function readRecords<T>(resultSet: ResultSet | undefined, read: (fields: Fields) => T): T[] {
  if (!resultSet) throw unexpectedReply('a result set');
  const positions = new Map(resultSet.columns.map(({ name }, position) => [name, position]));
  return resultSet.rows.map((row) => read(new Fields(positions, row)));
}

function unexpectedReply(missing: string): StagedError {
  return new StagedError('query', 'unsupported', `The server’s reply lacks ${missing}.`, {
    hint: 'Culvert works with SQL Server 2012 and later, and with Azure SQL.',
  });
}
