import type { Services } from '@core/services/createServices';

const LOW_STOCK = `const stores = await db.query(
  \`SELECT StoreId, City
   FROM retail.Stores\`
);

for (const { StoreId, City } of stores) {
  const [{ low }] = await db.query(
    \`SELECT COUNT(*) AS low
     FROM retail.Stock
     WHERE StoreId = @StoreId
       AND Quantity < @least\`,
    { StoreId, least: 20 }
  );
  log(City, 'has', low, 'to reorder');
}`;

export async function saveDemoScript({ scripts }: Services, connectionId: string): Promise<void> {
  await scripts.create({ name: 'Low stock by store', code: LOW_STOCK, connectionId });
}
