// SSH's large numbers stay big-endian bytes, which is how the crypto libraries take them.

export function withoutLeadingZeros(magnitude: Uint8Array): Uint8Array {
  const start = magnitude.findIndex((byte) => byte !== 0);
  return magnitude.subarray(start < 0 ? magnitude.length : start);
}

/** The same number in exactly `length` bytes. Throws a RangeError if it is longer. */
export function withLeadingZeros(magnitude: Uint8Array, length: number): Uint8Array {
  const padded = new Uint8Array(length);
  padded.set(magnitude, length - magnitude.length);
  return padded;
}

/** The shortest two's complement form, which is the content of an mpint. */
export function withSignByte(magnitude: Uint8Array): Uint8Array {
  const digits = withoutLeadingZeros(magnitude);
  return digits[0] >= 0x80 ? withLeadingZeros(digits, digits.length + 1) : digits;
}
