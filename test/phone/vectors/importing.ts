import '../support/hermesGlobals';
import '../../../packages/setup/processVersion';

import { openCsv } from '@core/services/import/csv/openCsv';
import { openAccess } from '@core/services/import/openAccess';
import { newColumn } from '@core/services/import/plan';
import { previewOf } from '@core/services/import/preview';
import { interpret } from '@core/services/import/reading';
import { report } from '../support/report';

const CSV = 'Preise\r\nGröße;Preis;Tag\r\n"groß;weiß";1.219,95;23.04.2026\n"";7,5;\r\n';

async function rowsOf(bytes: Buffer) {
  const reading = await interpret(await openCsv('sample.csv', new Uint8Array(bytes)).read('sample', {}));
  return previewOf(reading, reading.columns.map(newColumn), 2).rows;
}

/** The Access reader gets as far as the file's catalog, which is missing. */
function accessComplaint() {
  try {
    openAccess('hollow.mdb', Buffer.from('\0\x01\0\0Standard Jet DB'.padEnd(2048, '\0')));
  } catch (error) {
    return error.cause.message;
  }
}

report(async () => ({
  windows: await rowsOf(Buffer.from(CSV, 'latin1')),
  utf8: await rowsOf(Buffer.from(CSV)),
  utf16: await rowsOf(Buffer.from(`\ufeff${CSV}`, 'utf16le')),
  access: accessComplaint(),
}));
