import Decimal from 'decimal.js';

/** Wide enough to add a decimal(38,0) to a decimal(38,38), many times over. */
export const Exact = Decimal.clone({ precision: 100, toExpNeg: -40, toExpPos: 45 });

/** How many digits follow the point, trailing zeros included. */
export function decimalsOf(text: string): number {
  const point = text.indexOf('.');
  return point < 0 ? 0 : text.length - point - 1;
}

export function hasExponent(text: string): boolean {
  return text.includes('e') || text.includes('E');
}

/** The sum, with as many decimals as its terms have. BigInt does the bulk, as it is several times faster than Decimal. */
export function sumExactly(terms: string[]): string {
  const stepsByDecimals: bigint[] = [];
  let floats: Decimal | undefined;
  for (const term of terms) {
    if (hasExponent(term)) {
      floats = Exact.add(floats ?? 0, term);
    } else {
      const decimals = decimalsOf(term);
      stepsByDecimals[decimals] = (stepsByDecimals[decimals] ?? 0n) + BigInt(term.replace('.', ''));
    }
  }
  const total = stepsByDecimals.reduce((sum, steps, decimals) => sum.plus(`${steps}e-${decimals}`), new Exact(0));
  return floats ? total.plus(floats).toString() : total.toFixed(stepsByDecimals.length - 1);
}

export function subtractExactly(from: string, term: string): string {
  return sumExactly([from, term.startsWith('-') ? term.slice(1) : `-${term}`]);
}
