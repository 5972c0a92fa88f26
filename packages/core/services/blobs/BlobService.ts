import { shareFile } from '@core/files/shareFile';
import { CulvertError } from '@core/ports/errors';
import type { PickedFile } from '@core/ports/files';
import type { ViewableImage } from '@core/ports/photos';
import type { Ports } from '@core/ports/ports';
import { formatCount } from '@core/values/formatCount';
import { formatSize } from '@core/values/formatSize';
import { fitToColumn, MAX_VALUE_BYTES } from '../rows/columnValue';
import type { RowService } from '../rows/RowService';
import type { CellAddress } from './cellAddress';
import { formatOf } from './formatOf';

export type BlobSource = 'photos' | 'files';
export type ConfirmReplacement = (file: Pick<PickedFile, 'name' | 'size'>) => Promise<boolean>;

/** Moves a cell's bytes between the server and the phone's files and photos, unchanged. */
export class BlobService {
  constructor(private readonly needs: Pick<Ports, BlobSource> & { rows: RowService }) {}

  async read({ table, ref, column }: CellAddress, signal?: AbortSignal): Promise<Uint8Array | null> {
    const value = await this.needs.rows.readValue(table, ref, column.name, signal);
    if (typeof value !== 'string') return value;
    throw new CulvertError('conflict', `The type of ${column.name} has changed.`, { hint: 'Open the table again.' });
  }

  exportToFiles(cell: CellAddress, bytes: Uint8Array): Promise<void> {
    return shareFile(this.needs.files, fileName(cell, bytes), formatOf(bytes).mimeType, bytes);
  }

  saveToPhotos(cell: CellAddress, bytes: Uint8Array): Promise<void> {
    return this.needs.photos.save(fileName(cell, bytes), bytes);
  }

  makeViewable(bytes: Uint8Array): ViewableImage {
    return this.needs.photos.makeViewable(`preview.${formatOf(bytes).extension}`, bytes);
  }

  /** Gives the cell's address afterwards, which is new if the cell is part of the key. Undefined if the user backs out. */
  async replace(cell: CellAddress, source: BlobSource, confirm: ConfirmReplacement): Promise<CellAddress | undefined> {
    const file = await this.needs[source].pick();
    if (!file) return undefined;
    const value = fitToColumn(cell.column, await readWithinLimit(file).finally(file.discard));
    if (!(await confirm(file))) return undefined;

    const row = await this.needs.rows.update(cell.table, cell.ref, [{ column: cell.column.name, value }]);
    return { ...cell, ref: row?.ref ?? cell.ref };
  }
}

async function readWithinLimit(file: PickedFile): Promise<Uint8Array> {
  if (file.size <= MAX_VALUE_BYTES) return file.read();
  throw new CulvertError('tooLarge', `${file.name} is over the limit of ${formatSize(MAX_VALUE_BYTES)}.`, {
    hint: `It has ${formatCount(file.size)} bytes. Pick a smaller file.`,
  });
}

function fileName({ table, column }: CellAddress, bytes: Uint8Array): string {
  return `${table.name}-${column.name}.${formatOf(bytes).extension}`;
}
