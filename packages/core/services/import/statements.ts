import type { SqlCall, SqlRow } from '@core/ports/sqlClient';
import { formatSqlType } from '@core/ports/sqlType';
import { quoteName } from '@core/tsql/quoteName';
import { Parameters } from '../rows/statements/Parameters';
import { type ImportPlan, mappedColumns, valueFor } from './plan';

/** A call takes 2,100 parameters. sp_executesql uses two, and the row count one. */
const MAX_VALUES_IN_CALL = 2097;

// A transaction cannot begin or end inside sp_executesql (error 266), so these go as plain batches. Each also begins
// the next batch's transaction, which saves a round trip. The last one stays empty, and ends with the session.
export const COMMIT_BATCH = 'COMMIT TRANSACTION; BEGIN TRANSACTION;';
export const ROLL_BATCH_BACK = 'IF @@TRANCOUNT > 0 ROLLBACK TRANSACTION; BEGIN TRANSACTION;';

const tableOf = ({ target }: ImportPlan) => quoteName(target.schema, target.name);

export function createTable(plan: ImportPlan): string {
  const columns = mappedColumns(plan.mapping).map(
    ({ column }) => `${quoteName(column.name)} ${formatSqlType(column.type)} NULL`,
  );
  return `CREATE TABLE ${tableOf(plan)} (${columns.join(', ')});`;
}

export function beginImport(plan: ImportPlan): string {
  const fillsIdentity = plan.mapping.some((column) => column?.generated === 'identity');
  return `
    SET XACT_ABORT ON;
    ${fillsIdentity ? `SET IDENTITY_INSERT ${tableOf(plan)} ON;` : ''}
    BEGIN TRANSACTION;`;
}

/** The INSERT statements of one batch, each with as many rows as a call has parameters for. */
export class Inserts {
  private readonly columns;
  private readonly statements: { parameters: Parameters; rows: string[] }[] = [];

  constructor(private readonly plan: ImportPlan) {
    this.columns = mappedColumns(plan.mapping);
  }

  /** Throws a `ColumnError`, and adds nothing, if a value does not fit. */
  add(row: SqlRow): void {
    const { parameters, rows } = this.statementWithRoom();
    const before = parameters.list.length;
    try {
      const values = this.columns.map(({ column, at }) => {
        const value = parameters.addFor(column, valueFor(column, row[at], this.plan.reading));
        // VALUES would convert the rows of one column to a common type.
        return column.type.name === 'sql_variant' ? `CAST(${value} AS sql_variant)` : value;
      });
      rows.push(`(${values.join(', ')})`);
    } catch (error) {
      parameters.list.splice(before);
      throw error;
    }
  }

  /**
   * Each call leaves its row count in an output parameter of its own. After a call fails the later ones still run,
   * and without the guard they would commit by themselves.
   */
  toCalls(): SqlCall[] {
    const names = this.columns.map(({ column }) => quoteName(column.name)).join(', ');
    return this.statements
      .filter(({ rows }) => rows.length > 0)
      .map(({ parameters, rows }, index) => ({
        sql: `
          IF @@TRANCOUNT > 0
          BEGIN
            INSERT INTO ${tableOf(this.plan)} (${names})
            VALUES ${rows.join(', ')};
            SET @inserted${index} = @@ROWCOUNT;
          END;`,
        parameters: [
          ...parameters.list,
          { name: `@inserted${index}`, type: { name: 'int' }, value: null, output: true },
        ],
      }));
  }

  private statementWithRoom() {
    const last = this.statements.at(-1);
    if (last && last.parameters.list.length + this.columns.length <= MAX_VALUES_IN_CALL) return last;
    this.statements.push({ parameters: new Parameters(), rows: [] });
    return this.statements[this.statements.length - 1];
  }
}
