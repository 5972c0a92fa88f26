import { extname } from 'node:path';
import { CulvertError } from '@core/ports/errors';
import { ExportService } from '@core/services/export/ExportService';
import { FORMATS, type FormatName } from '@core/services/export/formats';
import { fileOnDisk } from '../standIns/fileOnDisk';
import { sqlJsSqlite } from '../standIns/sqlJsSqlite';
import type { Command } from './command';
import { saveConnectionFile } from './connectionFile';
import { createProbeServices } from './probeServices';

const OTHER_EXTENSIONS: Record<string, FormatName> = { db: 'sqlite', sqlite3: 'sqlite', jsonl: 'ndjson', htm: 'html' };

const isFormat = (name: string): name is FormatName => Object.hasOwn(FORMATS, name);

function formatOf(path: string): FormatName {
  const extension = extname(path).slice(1).toLowerCase();
  const format = OTHER_EXTENSIONS[extension] ?? extension;
  if (isFormat(format)) return format;
  throw new CulvertError('invalid', `The name of the file must end in one of: ${Object.keys(FORMATS).join(', ')}.`);
}

/** Every row is written, whatever the row limit. */
export const exportFile: Command = {
  parameters: ['CONNECTION.json', 'SQL', 'OUT'],
  async run(connectionPath, sql, out) {
    const format = formatOf(out);
    const services = createProbeServices();
    const { links } = services;
    const exporter = new ExportService({ links, sqlite: sqlJsSqlite, files: { create: () => fileOnDisk(out) } });
    const connectionId = await saveConnectionFile(services, connectionPath);
    try {
      return { rows: await exporter.shareQuery(connectionId, 'Results', sql, { format }) };
    } finally {
      links.disconnect(connectionId);
    }
  },
};
