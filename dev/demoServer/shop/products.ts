import type { Catalog } from '../catalog';
import { priceText, type ShopRows } from './generator';
import { type Drawing, photographer } from './photos';

const COLOURS = ['7a4b2a', 'b5532f', '2f6f62', 'c99a2e', '3f5f8f', '8a3b55', '5d7a3a'];

const DEPARTMENTS: { name: string; drawing: Drawing; shelves: Record<string, Record<string, number>> }[] = [
  {
    name: 'Coffee',
    drawing: 'bag',
    shelves: {
      'Espresso blends': {
        'House Espresso 1 kg': 1890,
        'Dark Roast 1 kg': 1745,
        'Decaf Espresso 1 kg': 2150,
        'Winter Blend 1 kg': 2095,
      },
      'Single origins': {
        'Ethiopia Guji 500 g': 1675,
        'Colombia Huila 500 g': 1420,
        'Kenya Nyeri 500 g': 1830,
        'Costa Rica Tarrazú 500 g': 1560,
      },
    },
  },
  {
    name: 'Tea',
    drawing: 'tin',
    shelves: {
      'Black tea': {
        'Breakfast Tea 500 g': 1240,
        'Bergamot Black 500 g': 1385,
        'Masala Chai 500 g': 1510,
        'Darjeeling 250 g': 1925,
      },
      'Green and herbal': {
        'Sencha 煎茶 250 g': 1650,
        'Matcha 100 g': 2480,
        'Peppermint 250 g': 795,
        'Rooibos 500 g': 1035,
      },
    },
  },
  {
    name: 'Tableware',
    drawing: 'cup',
    shelves: {
      Porcelain: { 'Espresso Cups, 6': 2700, 'Cappuccino Cups, 6': 3450, 'Latte Bowls, 6': 3900, 'Tea Cups, 6': 3225 },
      Takeaway: {
        'Paper Cups, 500': 4290,
        'Compostable Cups, 500': 5475,
        'Reusable Cups, 24': 6600,
        'Tasting Cups, 200': 1199,
      },
    },
  },
];

const SHELVES = DEPARTMENTS.flatMap(({ shelves }, department) =>
  Object.entries(shelves).map(([name, prices]) => ({ name, prices, department })),
).map((shelf, index) => ({ ...shelf, id: DEPARTMENTS.length + index + 1 }));

export const PRODUCTS = SHELVES.flatMap((shelf) =>
  Object.entries(shelf.prices).map(([name, cents]) => ({ name, cents, shelf })),
).map((product, index) => ({ ...product, id: index + 1 }));

export function productRows(catalog: Catalog): ShopRows {
  const photographers = DEPARTMENTS.map(({ drawing }) => photographer(drawing));
  return {
    'dbo.Categories': [
      ...DEPARTMENTS.map(({ name }, index) => [index + 1, name, null]),
      ...SHELVES.map(({ id, name, department }) => [id, name, department + 1]),
    ],
    'dbo.Products': PRODUCTS.map(({ id, name, cents, shelf }) => {
      const sku = `${DEPARTMENTS[shelf.department].name.slice(0, 3).toUpperCase()}-${1000 + id}`;
      const isActive = id < PRODUCTS.length;
      const photo = isActive ? photographers[shelf.department](COLOURS[id % COLOURS.length]) : null;
      return [id, name, sku, shelf.id, priceText(cents), Number(isActive), photo, catalog.nextRowVersion()];
    }),
  };
}
