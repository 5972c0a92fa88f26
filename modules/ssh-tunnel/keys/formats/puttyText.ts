import { fromBase64 } from '@exodus/bytes/base64.js';
import { damaged } from '../errors';

/** The `Name: value` lines of a PuTTY key file, and the blocks of base64 among them. */
export class PuttyText {
  private readonly lines: string[];

  constructor(
    readonly text: string,
    readonly version: string,
  ) {
    this.lines = text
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
    const digits = this.field(name);
    if (!/^\d+$/.test(digits)) throw damaged();
    return Number(digits);
  }

  /** The bytes after a field that counts their lines. */
  block(name: string): Uint8Array {
    const start = this.indexOf(name) + 1;
    const lines = this.lines.slice(start, start + this.count(name));
    return fromBase64(lines.map((line) => line.trimEnd()).join(''));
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
