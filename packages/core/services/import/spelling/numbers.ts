export const DECIMAL_MARKS = ['point', 'comma'] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

/** Thousands are set apart by the other mark, a space or an apostrophe. In India the higher groups have two digits. */
const NUMBERS: Record<DecimalMark, RegExp> = {
  point: /^([+−-]?)(\d*|[1-9]\d{0,2}(?:[,\s'’]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d+))?(e[+-]?\d+)?$/i,
  comma: /^([+−-]?)(\d*|[1-9]\d{0,2}(?:[.\s'’]\d{3})+)(?:,(\d+))?(e[+-]?\d+)?$/i,
};

/** What T-SQL takes as it is. */
const PLAIN: Record<DecimalMark, RegExp> = { point: /^-?\d+(\.\d+)?$/, comma: /^-?\d+$/ };

/** `(42.10)` or `42.10-`. */
const ACCOUNTING_NEGATIVE = /^\((.+)\)$|^(.+)-$/;

/** The same digits as T-SQL writes them, or nothing if the text is no number. */
export function respellNumber(text: string, mark: DecimalMark): string | undefined {
  if (PLAIN[mark].test(text)) return text;
  const match = NUMBERS[mark].exec(text) ?? NUMBERS[mark].exec(text.replace(ACCOUNTING_NEGATIVE, '-$1$2'));
  if (!match) return undefined;
  const [, sign, whole, fraction, exponent = ''] = match;
  if (!whole && !fraction) return undefined;
  return `${sign === '−' ? '-' : sign}${whole.replace(/\D/g, '') || '0'}${fraction ? `.${fraction}` : ''}${exponent}`;
}
