import type { Table } from '../../catalog';
import { COLLATION_NAME, EDITION, PRODUCT_VERSION, VERSION } from '../../product';
import { parameterValue, type Request, sendRows } from '../../request';
import { storedName } from '../../storage/tables';
import type { Cell } from '../../values/convert';
import type { Handler } from '../handler';
import { answers } from './answers';

const CELLS_IN_A_PAGE = 600;
const PAGES_IN_AN_EXTENT = 8;

function select(pattern: RegExp, columns: string, rowsOf: (request: Request) => Cell[][]): Handler {
  return answers('statement', pattern, (request) => sendRows(request, columns, rowsOf(request)));
}

/** Missing for a view. */
function tableOf(request: Request): Table | undefined {
  return request.session.server.catalog.tables.find(({ id }) => id === Number(parameterValue(request, '@id')));
}

function indexRows(request: Request): Cell[][] {
  return (tableOf(request)?.keys ?? []).flatMap(({ name, primary, columns }) => {
    const type = primary ? 'CLUSTERED' : 'NONCLUSTERED';
    return columns.map((column) => [name, type, primary, true, false, null, column, false, false]);
  });
}

/** The count is real, and the size is made up from it. */
function storageRows(request: Request): Cell[][] {
  const table = tableOf(request);
  if (!table) return [[null, null, null]];
  const [[count]] = [...request.session.sqlite.rows(`SELECT COUNT(*) FROM ${storedName(table)}`)];
  const pages = Math.ceil((Number(count) * table.columns.length) / CELLS_IN_A_PAGE);
  return [[count, Math.ceil(pages / PAGES_IN_AN_EXTENT) * PAGES_IN_AN_EXTENT, pages]];
}

export const infoHandlers: Handler[] = [
  select(
    /AS edition,.*\bd\.recovery_model_desc\b/s,
    `version sysname, edition sysname, name sysname, collation_name sysname,
     compatibility_level tinyint, recovery_model_desc sysname, state_desc sysname`,
    ({ session }) => [
      [PRODUCT_VERSION, EDITION, session.database, COLLATION_NAME, VERSION.major * 10, 'FULL', 'ONLINE'],
    ],
  ),
  select(
    /^SELECT f\.name, f\.type_desc, f\.size\s+FROM sys\.database_files\b/,
    'name sysname, type_desc sysname, size int',
    ({ session }) => [
      [session.database, 'ROWS', 9216],
      [`${session.database}_log`, 'LOG', 1024],
    ],
  ),
  select(/^SELECT o\.create_date, o\.modify_date FROM/, 'create_date datetime, modify_date datetime', ({ session }) => [
    [session.server.startedAt, session.server.startedAt],
  ]),
  select(
    /\bi\.filter_definition,.*\bi\.object_id = @id\b/s,
    `name sysname, type_desc sysname, is_primary_key bit, is_unique bit, is_disabled bit,
     filter_definition nvarchar(max), column_name sysname, is_descending_key bit, is_included_column bit`,
    indexRows,
  ),
  select(
    /AS event_name\s+FROM sys\.triggers\b/,
    'name sysname, is_disabled bit, is_instead_of_trigger bit, event_name sysname',
    () => [],
  ),
  select(
    /AS row_count,.*\bsys\.allocation_units\b/s,
    'row_count bigint, total_pages bigint, used_pages bigint',
    storageRows,
  ),
];
