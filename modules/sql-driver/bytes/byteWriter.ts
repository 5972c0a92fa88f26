const BLOCK_SIZE = 4096;

/** Writes the basic types of [MS-TDS] 2.2.5.1. Numbers are little-endian unless the name says otherwise. */
export class ByteWriter {
  private readonly parts: Uint8Array[] = [];
  private readonly block = new Uint8Array(BLOCK_SIZE);
  private readonly view = new DataView(this.block.buffer);
  private used = 0;

  uint8(value: number): this {
    this.block[this.claim(1)] = value;
    return this;
  }

  /** Like the other integer writers, it takes a negative value too, as its two's complement. */
  uint16(value: number): this {
    this.view.setUint16(this.claim(2), value, true);
    return this;
  }

  uint16BigEndian(value: number): this {
    this.view.setUint16(this.claim(2), value);
    return this;
  }

  uint32(value: number): this {
    this.view.setUint32(this.claim(4), value, true);
    return this;
  }

  /** Writes eight bytes at a time, and gives back those that it does not need. */
  integer(value: bigint | number, length: number): this {
    this.view.setBigUint64(this.claim(8), BigInt(value), true);
    if (length > 8) return this.integer(BigInt(value) >> 64n, length - 8);
    this.used -= 8 - length;
    return this;
  }

  float32(value: number): this {
    this.view.setFloat32(this.claim(4), value, true);
    return this;
  }

  float64(value: number): this {
    this.view.setFloat64(this.claim(8), value, true);
    return this;
  }

  /** A large array is kept as it is, not copied. */
  bytes(bytes: Uint8Array): this {
    if (bytes.length <= BLOCK_SIZE) {
      this.block.set(bytes, this.claim(bytes.length));
    } else {
      this.flush();
      this.parts.push(bytes);
    }
    return this;
  }

  bVarchar(text: string): this {
    return this.uint8(text.length).codeUnits(text);
  }

  usVarchar(text: string): this {
    return this.uint16(text.length).codeUnits(text);
  }

  finish(): Uint8Array[] {
    this.flush();
    return this.parts;
  }

  private codeUnits(text: string): this {
    for (let index = 0; index < text.length; index++) this.view.setUint16(this.claim(2), text.charCodeAt(index), true);
    return this;
  }

  private claim(length: number): number {
    if (this.used + length > BLOCK_SIZE) this.flush();
    this.used += length;
    return this.used - length;
  }

  private flush(): void {
    if (this.used > 0) this.parts.push(this.block.slice(0, this.used));
    this.used = 0;
  }
}
