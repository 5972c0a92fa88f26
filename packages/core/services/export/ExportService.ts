import type { SqlClient, SqlRequest, SqlRow } from '@core/ports/sqlClient';
import { quoteName } from '@core/tsql/quoteName';
import { shownColumns } from '../rows/columns';
import type { OpenTable } from '../rows/RowService';
import { type Cell, isCut, type RowPage } from '../rows/row';
import { copyCutPage } from './cutPage';
import { ExportFile, type ExportOptions, type FilePorts } from './ExportFile';
import { copyLoadedRows, copyReply, type LoadedRows } from './sources';

interface Needs extends FilePorts {
  links: { open(connectionId: string, options: { signal?: AbortSignal }): Promise<SqlClient> };
}

const isUncut = (cells: Cell[]): cells is SqlRow => !cells.some(isCut);

/** Writes rows to a file and opens the share sheet. Each call gives the number of rows. A failure leaves no file. */
export class ExportService {
  constructor(private readonly needs: Needs) {}

  shareRows(name: string, rows: LoadedRows, options: ExportOptions): Promise<number> {
    return this.share(name, options, (file) => copyLoadedRows(rows, file));
  }

  /** The page as the grid shows it. Where it holds only the start of a value, the whole value is read. */
  sharePage(table: OpenTable, { rows }: RowPage, options: ExportOptions): Promise<number> {
    const cells = rows.map((row) => row.cells);
    if (cells.every(isUncut)) return this.shareRows(table.name, { columns: shownColumns(table), rows: cells }, options);
    return this.share(table.name, options, (file) =>
      this.onOwnSession(table.connectionId, options, (session) =>
        copyCutPage(session, { table, rows }, file, options.signal),
      ),
    );
  }

  /** The columns are named, because `*` would give a column set in place of its sparse columns. */
  shareTable(table: OpenTable, options: ExportOptions): Promise<number> {
    const names = shownColumns(table).map(({ name }) => quoteName(name));
    const sql = `SELECT ${names.join(', ')} FROM ${quoteName(table.schema, table.name)};`;
    return this.shareQuery(table.connectionId, table.name, sql, options);
  }

  /** Streams past the row limit, on a session of its own, so that no screen waits behind it. */
  shareQuery(connectionId: string, name: string, request: SqlRequest, options: ExportOptions): Promise<number> {
    return this.share(name, options, (file) =>
      this.onOwnSession(connectionId, options, (session) => copyReply(session, request, file, options.signal)),
    );
  }

  private async onOwnSession(
    connectionId: string,
    { signal }: ExportOptions,
    copy: (session: SqlClient) => Promise<void>,
  ) {
    const session = await this.needs.links.open(connectionId, { signal });
    await copy(session).finally(() => session.close());
  }

  private async share(name: string, options: ExportOptions, fill: (file: ExportFile) => Promise<void>) {
    const file = new ExportFile(this.needs, name, options);
    try {
      await fill(file);
      await file.share();
      return file.rowCount;
    } finally {
      file.close();
    }
  }
}
