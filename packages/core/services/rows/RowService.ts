import { CulvertError, hasCode } from '@core/ports/errors';
import type { SqlRow, SqlValue } from '@core/ports/sqlClient';
import type { Reply } from '@core/results/fetchReply';
import { isServerError } from '@core/results/isServerError';
import { formatSize } from '@core/values/formatSize';
import { fetchUnlessLocked } from '../catalog/lockTimeout';
import type { Statement } from '../catalog/nestedCall';
import type { ForeignKey, TableDescription } from '../catalog/tableDescription';
import type { LinkService } from '../links/LinkService';
import { NotSentError } from '../links/linkErrors';
import { CHOICES_PAGE_SIZE, type ChoicePage, type ChoiceQuery, choiceColumns, readChoice } from './choices';
import { MAX_VALUE_BYTES } from './columnValue';
import type { Change, Row, RowPage, RowRef } from './row';
import { columnAltered, keyNotUnique, OutcomeUnknownError, rolledBack, rowGone, rowMoved } from './rowErrors';
import { PAGE_SIZE, type RowQuery } from './rowQuery';
import { oneRowCall, ROW_COUNT, readCall } from './statements/calls';
import { selectChoices } from './statements/choices';
import { RowLayout, shownText } from './statements/RowLayout';
import { selectPage, selectRow, selectValue } from './statements/reads';
import { ALTERED_ERROR } from './statements/unaltered';
import { deleteRow, insertRow, updateRow } from './statements/writes';

/** A described table or view, on its connection. */
export type OpenTable = TableDescription & { connectionId: string };

/** Reads and changes the rows of tables and views. Each call is one round trip, and none is ever sent again. */
export class RowService {
  constructor(private readonly needs: { links: LinkService }) {}

  /** Pages count from 0. */
  async readPage(table: OpenTable, query: RowQuery = {}, page = 0, signal?: AbortSignal): Promise<RowPage> {
    const found = await this.select(table, selectPage(table, query, page), signal);
    const layout = new RowLayout(table);
    const read = (values: SqlRow, index: number) =>
      table.key ? layout.read(values) : layout.readAt(values, { ...query, position: page * PAGE_SIZE + index });
    return { rows: found.slice(0, PAGE_SIZE).map(read), hasMore: found.length > PAGE_SIZE };
  }

  /** One row as it is now, by its key. */
  async readRow(table: OpenTable, ref: RowRef, signal?: AbortSignal): Promise<Row> {
    return new RowLayout(table).read(onlyRow(await this.select(table, selectRow(table, ref), signal)));
  }

  /** A cell's whole value, in a table without a key too. One over the limit is refused without being read. */
  async readValue(table: OpenTable, ref: RowRef, column: string, signal?: AbortSignal): Promise<SqlValue> {
    const [size, value, ...row] = onlyRow(await this.select(table, selectValue(table, ref, column), signal));
    if ('place' in ref && shownText(row) !== ref.place.shown) throw rowMoved();
    if (Number(size) <= MAX_VALUE_BYTES) return value;
    const limit = formatSize(MAX_VALUE_BYTES);
    throw new CulvertError(
      'tooLarge',
      `This value has ${formatSize(Number(size))}, which is over the limit of ${limit}.`,
    );
  }

  /** The rows of the referenced table that a foreign key can be set to. */
  async readChoices(
    referenced: OpenTable,
    foreignKey: ForeignKey,
    query: ChoiceQuery = {},
    signal?: AbortSignal,
  ): Promise<ChoicePage> {
    const columns = choiceColumns(referenced, foreignKey);
    const found = await this.select(referenced, selectChoices(referenced, columns, query), signal);
    const choices = found.slice(0, CHOICES_PAGE_SIZE).map((row) => readChoice(columns, row));
    return { choices, hasMore: found.length > CHOICES_PAGE_SIZE };
  }

  /** Columns that are not named get their defaults. Gives the new row, unless a trigger or a view's filter hides it. */
  async insert(table: OpenTable, values: Change[], signal?: AbortSignal): Promise<Row | undefined> {
    return this.change(table, insertRow(table, values), signal);
  }

  /** Gives the row as it now is, unless a trigger or a view's filter hides it. */
  async update(table: OpenTable, ref: RowRef, changes: Change[], signal?: AbortSignal): Promise<Row | undefined> {
    if (changes.length === 0) return this.readRow(table, ref, signal);
    return this.change(table, updateRow(table, ref, changes), signal);
  }

  /** Gives nothing, unless a trigger kept the row. */
  async remove(table: OpenTable, ref: RowRef, signal?: AbortSignal): Promise<Row | undefined> {
    return this.change(table, deleteRow(table, ref), signal);
  }

  private async select({ connectionId }: OpenTable, statement: Statement, signal?: AbortSignal): Promise<SqlRow[]> {
    const session = await this.needs.links.client(connectionId, 'browse', signal);
    return lastRows(await fetchUnlessLocked(session, [readCall(statement)], signal));
  }

  private async change(table: OpenTable, statement: Statement, signal?: AbortSignal): Promise<Row | undefined> {
    const session = await this.needs.links.client(table.connectionId, 'browse', signal);
    const reply = await fetchUnlessLocked(session, [oneRowCall(statement)], signal).catch((error) => {
      if (isServerError(error, ALTERED_ERROR)) throw columnAltered(error);
      throw isKnownToHaveFailed(error) ? error : new OutcomeUnknownError(error);
    });
    const count = Number(reply.outputs.get(ROW_COUNT));
    if (count !== 1) throw rolledBack(count);
    const rows = lastRows(reply);
    return rows.length === 1 ? new RowLayout(table).read(rows[0]) : undefined;
  }
}

/** The server refused the change or never saw it. A cancel is neither, because it can arrive after the commit. */
function isKnownToHaveFailed(error: unknown): boolean {
  return error instanceof NotSentError || hasCode(error, 'server', 'invalid', 'offline');
}

/** A trigger may send result sets of its own before ours. */
function lastRows({ resultSets }: Reply): SqlRow[] {
  return resultSets[resultSets.length - 1].rows;
}

function onlyRow(rows: SqlRow[]): SqlRow {
  if (rows.length === 0) throw rowGone();
  if (rows.length > 1) throw keyNotUnique();
  return rows[0];
}
