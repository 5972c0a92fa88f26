/** From A to Z, with `Shop 2` before `Shop 10`. */
export const compareNames = new Intl.Collator('en', { numeric: true }).compare;
