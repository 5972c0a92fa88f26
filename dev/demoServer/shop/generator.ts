import type { SqlValue as Stored } from 'sql.js';

/** Rows by table. A row holds every stored column in order, with decimals and dates in their exact text form. */
export type ShopRows = Record<string, Stored[][]>;

const MILLISECONDS_PER_DAY = 86_400_000;
const MODULUS = 2 ** 31 - 1;

/** The Park–Miller generator: one seed always gives the same shop. */
export class Random {
  private state: number;

  constructor(seed: number) {
    this.state = seed;
  }

  fraction(): number {
    this.state = (this.state * 48271) % MODULUS;
    return this.state / MODULUS;
  }

  between(least: number, most: number): number {
    return least + Math.floor(this.fraction() * (most - least + 1));
  }

  /** Earlier items come up more often, as best sellers and regular customers do. */
  favourite<T>(items: T[]): T {
    return items[Math.floor(this.fraction() ** 1.6 * items.length)];
  }
}

/** A time on a day before today, in UTC. */
export function daysAgo(days: number, secondOfDay = 0): Date {
  return new Date((Math.floor(Date.now() / MILLISECONDS_PER_DAY) - days) * MILLISECONDS_PER_DAY + secondOfDay * 1000);
}

export const dateText = (date: Date) => date.toISOString().slice(0, 10);
export const dateTimeText = (date: Date) => date.toISOString().slice(0, 19).replace('T', ' ');
export const priceText = (cents: number) => (cents / 100).toFixed(2);
