import { dateText, dateTimeText, daysAgo, priceText, type Random, type ShopRows } from './generator';
import { PRODUCTS } from './products';
import { STORES } from './stores';

/** Eighteen months. */
const DAYS = 548;
const HOUR = 3600;

/** From Sunday. */
const WEEKDAY_DEMAND = [0.35, 1.35, 1.15, 1.05, 1.1, 1.25, 0.6];
const MONTH_DEMAND = [0.95, 0.95, 1, 0.95, 0.9, 0.8, 0.7, 0.75, 1, 1.1, 1.35, 1.5];

const NAME_STARTS = ['Amber', 'Copper', 'Drifting', 'Early', 'Foggy', 'Little', 'Northern', 'Quiet', 'Tin', 'Velvet'];
const NAME_ENDS = ['Heron', 'Lantern', 'Quay', 'Thistle', 'Sluice', 'Orchard'];
const TRADES = ['Café', 'Bakery', 'Hotel', 'Bistro', 'Tea Room', 'Canteen', 'Bookshop'];
const NOTES = [null, null, 'Deliver before 9:00.', 'Invoice monthly.', '', 'Use the side door.\nRing twice.'];
const REFUND_REASONS = ['Damaged in transit', 'Wrong item sent', 'Ordered twice', 'Past its date'];

const CUSTOMERS = Array.from({ length: NAME_STARTS.length * NAME_ENDS.length }, (_, index) => {
  const start = index % NAME_STARTS.length;
  const end = (start + Math.floor(index / NAME_STARTS.length)) % NAME_ENDS.length;
  return { id: index + 1, brand: `${NAME_STARTS[start]} ${NAME_ENDS[end]}`, store: STORES[index % STORES.length] };
});

function customerRows(random: Random) {
  return CUSTOMERS.map(({ id, brand, store }, index) => [
    id,
    `${brand} ${TRADES[index % TRADES.length]}`,
    store.city,
    store.country,
    id % 9 === 0 ? null : `orders@${brand.toLowerCase().replace(' ', '-')}.example`,
    `${random.between(2, 20) * 500}.0000`,
    random.favourite(NOTES),
    dateTimeText(daysAgo(DAYS + random.between(1, 700), random.between(8 * HOUR, 18 * HOUR))),
  ]);
}

/** Trade grows, and follows the week and the seasons. No day is without an order. */
function orderCount(age: number, random: Random): number {
  const date = daysAgo(age);
  const trend = 6 - (2 * age) / DAYS;
  const demand = trend * WEEKDAY_DEMAND[date.getUTCDay()] * MONTH_DEMAND[date.getUTCMonth()];
  return Math.max(1, Math.round(demand * (0.8 + 0.4 * random.fraction())));
}

function statusOf(age: number, random: Random): string {
  if (age < 2) return 'New';
  if (random.fraction() < 0.04) return 'Cancelled';
  return age < 7 ? 'Shipped' : 'Delivered';
}

export function salesRows(random: Random): ShopRows {
  const [orders, lines, refunds]: ShopRows[string][] = [[], [], []];

  function addOrder(age: number): void {
    const orderId = orders.length + 1;
    const status = statusOf(age, random);
    const products = new Set(Array.from({ length: random.between(1, 4) }, () => random.favourite(PRODUCTS)));
    let total = 0;
    [...products].forEach(({ id, cents }, index) => {
      const quantity = random.between(1, 8);
      total += quantity * cents;
      lines.push([orderId, index + 1, id, quantity, priceText(cents)]);
      if (status === 'Delivered' && random.fraction() < 0.01) {
        refunds.push([refunds.length + 1, orderId, index + 1, random.favourite(REFUND_REASONS), priceText(cents)]);
      }
    });
    const customer = random.favourite(CUSTOMERS);
    const hasShipped = status === 'Shipped' || status === 'Delivered';
    const shippedAt = hasShipped ? dateTimeText(daysAgo(age - 1, random.between(7 * HOUR, 17 * HOUR))) : null;
    orders.push([orderId, customer.id, customer.store.id, dateText(daysAgo(age)), status, shippedAt, priceText(total)]);
  }

  const customers = customerRows(random);
  for (let age = DAYS - 1; age >= 0; age--) {
    for (let left = orderCount(age, random); left > 0; left--) addOrder(age);
  }
  return { 'dbo.Customers': customers, 'dbo.Orders': orders, 'dbo.OrderLines': lines, 'dbo.Refunds': refunds };
}
