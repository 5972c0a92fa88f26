import type { Reply } from '@core/results/fetchReply';
import { readRecords } from '@core/services/catalog/readRecords';
import { impatientCall } from '../calls';
import { bytesInPages } from './bytesInPages';

// By name, because on Azure DB_ID() need not match sys.databases.
const DATABASE = `
  SELECT CAST(SERVERPROPERTY('ProductVersion') AS nvarchar(128)) AS version,
         CAST(SERVERPROPERTY('Edition') AS nvarchar(128)) AS edition,
         d.name, d.collation_name, d.compatibility_level, d.recovery_model_desc, d.state_desc
  FROM sys.databases AS d
  WHERE d.name = DB_NAME();`;

const FILES = `
  SELECT f.name, f.type_desc, f.size
  FROM sys.database_files AS f
  ORDER BY f.file_id;`;

export const DATABASE_INFO = impatientCall([DATABASE, FILES]);

export function readDatabaseInfo({ resultSets: [databaseRow, fileRows] }: Reply) {
  const [database] = readRecords(databaseRow, (fields) => ({
    version: fields.text('version'),
    edition: fields.text('edition'),
    name: fields.text('name'),
    collation: fields.optionalText('collation_name'),
    compatibilityLevel: fields.text('compatibility_level'),
    recoveryModel: fields.text('recovery_model_desc'),
    state: fields.text('state_desc'),
  }));
  const files = readRecords(fileRows, (fields) => ({
    name: fields.text('name'),
    type: fields.text('type_desc'),
    bytes: bytesInPages(fields, 'size'),
  }));
  return { ...database, files };
}

export type DatabaseInfo = ReturnType<typeof readDatabaseInfo>;
