/**
 * A spreadsheet runs text that starts so, unless it is a plain negative number. Apostrophes may come first, so that text
 * which only looks guarded is guarded too, and taking the guard off restores every text.
 */
const FORMULA = /^(?!-\d+(\.\d+)?$)'*([\t\r]|\s*[=+\-@＝＋－＠])/;

export function guardFormula(text: string): string {
  return FORMULA.test(text) ? `'${text}` : text;
}

export function unguardFormula(text: string): string {
  return text.startsWith("'") && FORMULA.test(text.slice(1)) ? text.slice(1) : text;
}
