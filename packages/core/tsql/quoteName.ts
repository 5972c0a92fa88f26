/** The one way that a name gets into SQL: `quoteName('Old Sales', 'Q1.Plan]b')` is `[Old Sales].[Q1.Plan]]b]`. */
export function quoteName(...parts: string[]): string {
  return parts.map((part) => `[${part.replaceAll(']', ']]')}]`).join('.');
}
