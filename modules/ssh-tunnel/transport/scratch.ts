/** Memory that is handed out again and again, because allocating it for each packet costs more than encrypting it. */
export class Scratch {
  private memory = new Uint8Array(0);

  /** The bytes are good until the next call. */
  claim(length: number): Uint8Array {
    if (length > this.memory.length) this.memory = new Uint8Array(length);
    return this.memory.subarray(0, length);
  }
}
