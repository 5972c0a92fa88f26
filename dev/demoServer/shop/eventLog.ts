import { dateTimeText, type Random, type ShopRows } from './generator';

const ENTRIES = 300;
const MILLISECONDS_APART = 47 * 60_000;

const EVENTS = [
  ['Info', 'Stock levels synchronised.'],
  ['Info', 'Invoices sent.'],
  ['Info', 'Price list published.'],
  ['Warning', 'The carrier took more than 30 seconds to answer.'],
  ['Error', 'The label printer is offline.'],
];

export function eventLogRows(random: Random): ShopRows {
  const rows = Array.from({ length: ENTRIES }, (_, index) => {
    const loggedAt = new Date(Date.now() - (ENTRIES - 1 - index) * MILLISECONDS_APART);
    return [`${dateTimeText(loggedAt)}.000`, ...random.favourite(EVENTS)];
  });
  return { 'ops.EventLog': rows };
}
