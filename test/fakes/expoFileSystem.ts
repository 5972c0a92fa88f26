import fs from 'node:fs';
import path from 'node:path';

// The part of expo-file-system that Culvert uses, over a real folder. A test sets `Paths.cache`.

export const Paths = { cache: '' };
export const FileMode = { Append: 'a', ReadOnly: 'r' };

class Entry {
  readonly uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = path.join(...parts.map((part) => (typeof part === 'string' ? part : part.uri)));
  }

  get name() {
    return path.basename(this.uri);
  }

  get exists() {
    return fs.existsSync(this.uri);
  }

  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

export class Directory extends Entry {
  list() {
    return fs.readdirSync(this.uri).map((name) => new Entry(this, name));
  }
}

export class File extends Entry {
  get size() {
    return fs.statSync(this.uri).size;
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.uri));
  }

  create({ intermediates = false } = {}) {
    if (intermediates) fs.mkdirSync(path.dirname(this.uri), { recursive: true });
    fs.writeFileSync(this.uri, '', { flag: 'wx' });
  }

  open(mode: string) {
    const handle = fs.openSync(this.uri, mode);
    return {
      readBytes(length: number) {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, fs.readSync(handle, bytes));
      },
      writeBytes: (bytes: Uint8Array) => fs.writeSync(handle, bytes),
      close: () => fs.closeSync(handle),
    };
  }
}
