import { fromBase64 } from '@exodus/bytes/base64.js';
import { damaged } from '../errors';

const SPACE_BEFORE_FIELD = /\s(?=(Encryption|Comment|Key-Derivation|(Argon2|Public|Private)-\w+):)/g;

/** The `Name: value` lines of a PuTTY key file, and the blocks of base64 among them. */
export class PuttyText {
  private readonly lines: string[];

  constructor(
    readonly text: string,
    readonly version: string,
  ) {
    // A password manager's one-line field turns line ends into spaces.
    const lined = /[\r\n]/.test(text) ? text : text.replace(SPACE_BEFORE_FIELD, '\n');
    this.lines = lined
      .split(/[\r\n]/)
      .map((line) => line.trimStart())
      .filter((line) => line !== '');
  }

  /** With any blank space that ends the line. */
  rawField(name: string): string {
    return this.lines[this.indexOf(name)].slice(`${name}: `.length);
  }

  field(name: string): string {
    return this.rawField(name).trim();
  }

  count(name: string): number {
    const [digits] = this.field(name).split(/\s/);
    if (!/^\d+$/.test(digits)) throw damaged();
    return Number(digits);
  }

  /** The bytes after a field that counts their lines. */
  block(name: string): Uint8Array {
    const [_name, _count, ...words] = this.lines.slice(this.indexOf(name)).join(' ').split(/\s+/);
    return fromBase64(words.slice(0, this.count(name)).join(''));
  }

  private indexOf(name: string): number {
    const index = this.lines.findIndex((line) => line.startsWith(`${name}:`));
    if (index < 0) throw damaged();
    return index;
  }
}

export function findPuttyText(text: string): PuttyText | undefined {
  const first = /PuTTY-User-Key-File-(\d+):/.exec(text);
  if (!first) return undefined;
  const rest = text.slice(first.index);
  const last = /Private-(MAC|Hash): \w+/.exec(rest);
  if (!last) throw damaged();
  return new PuttyText(rest.slice(0, last.index) + last[0], first[1]);
}
