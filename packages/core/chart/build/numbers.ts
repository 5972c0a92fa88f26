import type { SqlValue } from '@core/ports/sqlClient';
import { Exact } from '../exact';
import { NoPicture, states } from './words';

const NUMBER = /^-?(\d+(\.\d+)?|\.\d+)(e[+-]?\d{1,3})?$/i;
/** Longer than any number that SQL Server holds. */
const MAX_NUMBER_LENGTH = 50;
/** Leaves room to sum every row and to pad the axis. */
const MAX_MAGNITUDE = 1e300;
/** Below this spread, the labels of an axis would need more than about seven digits to differ. */
const MIN_RELATIVE_SPREAD = 1e-6;

export function readNumber(cell: NonNullable<SqlValue>, columnName: string): number {
  if (typeof cell !== 'string' || cell.length > MAX_NUMBER_LENGTH || !NUMBER.test(cell)) {
    throw new NoPicture(states.unusable(columnName, 'not a number'));
  }
  const value = +cell;
  if (value > MAX_MAGNITUDE || value < -MAX_MAGNITUDE) {
    throw new NoPicture(states.unusable(columnName, 'too large to draw'));
  }
  return value;
}

export function areClose(first: number, second: number): boolean {
  return Math.abs(first - second) < Math.abs(first) * MIN_RELATIVE_SPREAD;
}

/** What to measure narrowly spread values from: the least of them, or zero if they are all the same. */
export function originAmong(exacts: string[]): string {
  const distinct = [...new Set(exacts)];
  return distinct.length > 1 ? distinct.reduce((least, exact) => (new Exact(exact).lt(least) ? exact : least)) : '0';
}

export function distanceFrom(origin: string, exact: string): number {
  return Exact.sub(exact, origin).toNumber();
}
