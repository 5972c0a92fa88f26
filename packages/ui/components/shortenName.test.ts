import { shortenName } from './shortenName';

it.each([
  ['Orders_26', 'Orders_26'],
  ['Orders_Archive_2026', 'Orde…2026'],
  ['🙂'.repeat(10), '🙂🙂🙂🙂…🙂🙂🙂🙂'],
])('fits %s into nine characters as %s', (name, shortened) => {
  expect(shortenName(name, 9)).toBe(shortened);
});
