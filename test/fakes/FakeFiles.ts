import type { Files, OutgoingFile, PickedFile } from '@core/ports/files';

export class FakeFiles implements Files {
  readonly shared: { name: string; mimeType: string; bytes: Uint8Array }[] = [];
  /** The names of the picked files that were read. */
  readonly readNames: string[] = [];
  private readonly onDisk = new Set<object>();
  private offered?: { name: string; bytes: Uint8Array };

  /** How many picked copies and outgoing files have not been removed. */
  get leftOver(): number {
    return this.onDisk.size;
  }

  /** What the user picks next. With nothing offered, they close the picker. */
  offer(name: string, content: Uint8Array | string): void {
    this.offered = { name, bytes: new Uint8Array(Buffer.from(content)) };
  }

  async pick(): Promise<PickedFile | undefined> {
    const copy = this.offered;
    if (!copy) return undefined;
    this.offered = undefined;
    this.onDisk.add(copy);
    return {
      name: copy.name,
      size: copy.bytes.length,
      read: async () => {
        this.readNames.push(copy.name);
        return copy.bytes;
      },
      discard: () => this.onDisk.delete(copy),
    };
  }

  create(name: string, mimeType: string): OutgoingFile {
    const pieces: Buffer[] = [];
    this.onDisk.add(pieces);
    return {
      write: (bytes) => pieces.push(Buffer.from(bytes)),
      share: async () => {
        this.shared.push({ name, mimeType, bytes: new Uint8Array(Buffer.concat(pieces)) });
        this.onDisk.delete(pieces);
      },
      discard: () => this.onDisk.delete(pieces),
    };
  }
}
