import type { CloudFile } from '@core/ports/cloudFile';

/** Hand the same one to several phones, and they share a cloud account. */
export class MemoryCloudFile implements CloudFile {
  kind: CloudFile['kind'] = 'iCloud';
  text: string | null = null;

  async locate(): Promise<string | undefined> {
    return 'memory';
  }

  async read() {
    return this.text;
  }

  async write(_address: string, text: string) {
    this.text = text;
  }
}
