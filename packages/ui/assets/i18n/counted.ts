import { formatCount } from '@core/values/formatCount';

/** The values for a text with plural forms: `count` picks the form, and `amount` is shown. */
export function counted(count: number) {
  return { count, amount: formatCount(count) };
}
