import type { SqlRow } from '@core/ports/sqlClient';
import type { Services } from '@core/services/createServices';
import type { Change } from '@core/services/rows/row';
import type { RowQuery } from '@core/services/rows/rowQuery';
import { quoteName } from '@core/tsql/quoteName';
import type { itExceptOn } from '@test/server/support/itExceptOn';

/** A server on which tests may make tables, and the app's services connected to it. */
export interface Workspace {
  services: Services;
  connectionId: string;
  schema: string;
  /** Runs SQL on a session of the test's own. */
  run(sql: string): Promise<SqlRow[]>;
}

/** Skips a test on the servers that lack what it needs. */
export type ItExceptOn = typeof itExceptOn;

type Values = Record<string, Change['value']>;

export type Tables = ReturnType<typeof tablesIn>;

export const changesOf = (values: Values) => Object.entries(values).map(([column, value]) => ({ column, value }));

let tableCount = 0;

/** Makes and opens tables in the running test's workspace. */
export function tablesIn(workspace: () => Workspace) {
  const created: string[] = [];

  async function open(name: string) {
    const { services, connectionId, schema, run } = workspace();
    const { rows } = services;
    const table = { ...(await services.catalog.describe(connectionId, { schema, name })), connectionId };
    const refs = (await rows.readPage(table)).rows.map(({ ref }) => ref);
    return {
      rows,
      table,
      /** Of the rows as they were when the table was opened. */
      refs,
      quoted: quoteName(schema, name),
      run,
      cells: async (query?: RowQuery, page?: number) =>
        (await rows.readPage(table, query, page)).rows.map(({ cells }) => cells),
      insert: async (values: Values) => (await rows.insert(table, changesOf(values)))?.cells,
      update: async (row: number, values: Values) => (await rows.update(table, refs[row], changesOf(values)))?.cells,
    };
  }

  async function createTable(columns: string, name = `t${++tableCount}`) {
    const { schema, run } = workspace();
    const quoted = quoteName(schema, name);
    await run(`CREATE TABLE ${quoted} (${columns})`);
    created.push(quoted);
    return { schema, name, quoted };
  }

  /** Also fills and opens it. */
  async function create(columns: string, values?: string, name?: string) {
    const table = await createTable(columns, name);
    if (values) await workspace().run(`INSERT INTO ${table.quoted} VALUES ${values}`);
    return open(table.name);
  }

  async function dropCreated() {
    for (const name of created.splice(0)) await workspace().run(`DROP TABLE ${name}`);
  }

  return { create, createTable, open, dropCreated, workspace };
}

export function manyValues(count: number, row: (number: number) => string | number): string {
  return Array.from({ length: count }, (_, index) => `(${row(index + 1)})`).join();
}
