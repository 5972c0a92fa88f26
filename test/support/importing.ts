import { formatSqlType } from '@core/ports/sqlType';
import type { ObjectName } from '@core/services/catalog/databaseObject';
import type { TableDescription } from '@core/services/catalog/tableDescription';
import type { CsvLayout } from '@core/services/import/csv/layout';
import { openSource } from '@core/services/import/openSource';
import { mapByName, newColumn } from '@core/services/import/plan';
import { previewOf } from '@core/services/import/preview';
import { interpret, type Reading } from '@core/services/import/reading';
import type { Notation } from '@core/services/import/spelling/notation';
import { sqlJsSqlite } from '@dev/standIns/sqlJsSqlite';

interface Choices {
  table?: string;
  layout?: Partial<CsvLayout>;
  notation?: Partial<Notation>;
}

export function openFile(content: string | Uint8Array, name = 'sample.csv') {
  const bytes = new Uint8Array(Buffer.from(content));
  return openSource({ name, size: bytes.length, read: async () => bytes }, sqlJsSqlite);
}

/** A file's table as the wizard reads it. What is not chosen is proposed. */
export async function readingOf(content: string | Uint8Array, { table, layout = {}, notation }: Choices = {}) {
  const source = await openFile(content);
  return interpret(await source.read(table ?? source.tableNames[0], layout), notation);
}

/** The new table that a file would become. */
export async function tableOf(...file: Parameters<typeof readingOf>) {
  const reading = await readingOf(...file);
  return {
    names: reading.columns.map(({ name }) => name),
    types: reading.columns.map(({ type }) => formatSqlType(type)),
    rows: previewOf(reading, reading.columns.map(newColumn), reading.table.rows.length).rows,
  };
}

export function intoNewTable(reading: Reading, target: ObjectName) {
  return { reading, target, createsTable: true, mapping: reading.columns.map(newColumn) };
}

export function intoTable(reading: Reading, table: TableDescription) {
  return { reading, target: table, createsTable: false, mapping: mapByName(reading.columns, table) };
}

/** A CSV whose rows are made from the numbers 1 to `count`. */
export function csvOf(header: string, count: number, lineOf: (number: number) => string | number) {
  return [header, ...Array.from({ length: count }, (_, index) => lineOf(index + 1))].join('\n');
}
