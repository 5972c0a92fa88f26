import { CulvertError } from '@core/ports/errors';
import type { OutgoingFile } from '@core/ports/files';
import type { Ports } from '@core/ports/ports';
import type { SqlColumn, SqlRow } from '@core/ports/sqlClient';
import { distinctNames } from '@core/results/distinctNames';
import { FORMATS, type FormatName } from './formats';
import type { FormatWriter } from './formats/format';

export interface ExportOptions {
  format: FormatName;
  /** A CSV without the byte-order mark and the guard against formulas. */
  raw?: boolean;
  /** Told how many rows have been written. */
  onProgress?(rows: number): void;
  signal?: AbortSignal;
}

export interface FilePorts {
  files: Pick<Ports['files'], 'create'>;
  sqlite: Ports['sqlite'];
}

/** One result set on its way into a file. */
export class ExportFile {
  rowCount = 0;
  private readonly file: OutgoingFile;
  private writer?: FormatWriter;

  constructor(
    private readonly ports: FilePorts,
    private readonly name: string,
    private readonly options: ExportOptions,
  ) {
    this.file = ports.files.create(`${name}.${options.format}`, FORMATS[options.format].mimeType);
  }

  async start(columns: SqlColumn[]): Promise<void> {
    if (this.writer) throw new CulvertError('invalid', 'The query gives several result sets, and a file holds one.');
    const names = distinctNames(columns.map(({ name }) => name));
    this.writer = await FORMATS[this.options.format].start({
      name: this.name,
      columns: columns.map(({ type }, at) => ({ name: names[at], type })),
      raw: this.options.raw ?? false,
      write: (bytes) => this.file.write(bytes),
      sqlite: this.ports.sqlite,
    });
  }

  add(rows: SqlRow[]): void {
    this.stopIfCancelled();
    this.writer?.add(rows);
    this.rowCount += rows.length;
    this.options.onProgress?.(this.rowCount);
  }

  async share(): Promise<void> {
    if (!this.writer) throw new CulvertError('invalid', 'The query gives no result set to export.');
    await this.writer.finish();
    this.stopIfCancelled();
    await this.file.share();
  }

  /** Removes the file unless it was shared, and the format's working files. */
  close(): void {
    this.file.discard();
    this.writer?.close?.();
  }

  private stopIfCancelled(): void {
    if (this.options.signal?.aborted) throw new CulvertError('cancelled', 'The export was cancelled.');
  }
}
