/** A little-endian integer of any width, in two's complement when it is negative. */
export function integer(value: number | bigint, size: number): Buffer {
  const hex = BigInt.asUintN(size * 8, BigInt(value)).toString(16);
  return Buffer.from(hex.padStart(size * 2, '0'), 'hex').reverse();
}

export function unsignedOf(bytes: Uint8Array): bigint {
  return BigInt(`0x${Buffer.from(bytes).reverse().toString('hex')}`);
}

export const u8 = (...values: number[]) => Buffer.from(values);
export const u16 = (value: number) => u8(value, value >> 8);
export const u32 = (value: number) => u8(value, value >> 8, value >> 16, value >> 24);
export const join = (...parts: Uint8Array[]) => Buffer.concat(parts);
export const bVarchar = (text: string) => join(u8(text.length), Buffer.from(text, 'utf16le'));
export const usVarchar = (text: string) => join(u16(text.length), Buffer.from(text, 'utf16le'));
export const bVarbyte = (bytes: Uint8Array) => join(u8(bytes.length), bytes);
export const usVarbyte = (bytes: Uint8Array) => join(u16(bytes.length), bytes);

export class Reader {
  private rest: Buffer;

  constructor(bytes: Buffer) {
    this.rest = bytes;
  }

  peek(): number | undefined {
    return this.rest[0];
  }

  bytes(count = this.rest.length): Buffer {
    if (count > this.rest.length) throw new RangeError('The message ends early.');
    const taken = this.rest.subarray(0, count);
    this.rest = this.rest.subarray(count);
    return taken;
  }

  u8(): number {
    return this.bytes(1).readUInt8();
  }

  u16(): number {
    return this.bytes(2).readUInt16LE();
  }

  u32(): number {
    return this.bytes(4).readUInt32LE();
  }

  text(characters: number): string {
    return this.bytes(characters * 2).toString('utf16le');
  }

  bVarchar(): string {
    return this.text(this.u8());
  }
}
