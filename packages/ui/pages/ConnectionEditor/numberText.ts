/** The number in a field, or undefined for an empty one. Anything but digits gives NaN, which the rules refuse. */
export function toNumber(text: string): number | undefined {
  if (text.trim() === '') return undefined;
  return /^\d+$/.test(text.trim()) ? Number(text) : Number.NaN;
}

export function toText(number: number | undefined): string {
  return number?.toString() ?? '';
}
