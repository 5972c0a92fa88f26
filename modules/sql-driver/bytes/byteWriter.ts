import { encodeUtf16 } from '../text/utf16';

const BLOCK_SIZE = 4096;

/** Writes the basic types of [MS-TDS] 2.2.5.1. Numbers are little-endian unless the name says otherwise. */
export class ByteWriter {
  private readonly parts: Uint8Array[] = [];
  private readonly block = new Uint8Array(BLOCK_SIZE);
  private readonly view = new DataView(this.block.buffer);
  private used = 0;

  uint8(value: number): this {
    this.view.setUint8(this.claim(1), value);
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

  integer(value: bigint | number, length: number): this {
    let rest = BigInt(value);
    for (let written = 0; written < length; written++) {
      this.uint8(Number(rest & 0xffn));
      rest >>= 8n;
    }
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
    return this.uint8(text.length).bytes(encodeUtf16(text));
  }

  usVarchar(text: string): this {
    return this.uint16(text.length).bytes(encodeUtf16(text));
  }

  finish(): Uint8Array[] {
    this.flush();
    return this.parts;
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
