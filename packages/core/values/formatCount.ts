const grouped = new Intl.NumberFormat('en-US');

/** A count of things with its thousands grouped, such as `100,000`. Not for values from the server. */
export function formatCount(count: number): string {
  return grouped.format(count);
}
