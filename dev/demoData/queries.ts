import type { Services } from '@core/services/createServices';

const DEMO_QUERIES = {
  'Daily revenue': `SELECT OrderDate, SUM(Total) AS Revenue
FROM dbo.Orders
WHERE Status <> 'Cancelled'
  AND OrderDate >= DATEADD(day, -60, GETDATE())
GROUP BY OrderDate
ORDER BY OrderDate`,

  'Monthly sales': `SELECT Month, Revenue, Orders
FROM dbo.MonthlySales
WHERE DATEDIFF(month, Month, GETDATE()) BETWEEN 1 AND 12
ORDER BY Month`,

  'Revenue by store': `SELECT s.City, SUM(o.Total) AS Revenue
FROM dbo.Orders AS o
JOIN retail.Stores AS s ON s.StoreId = o.StoreId
WHERE o.Status <> 'Cancelled'
GROUP BY s.City`,

  'Recent orders by store': `SELECT s.City, o.Status, COUNT(*) AS Orders
FROM dbo.Orders AS o
JOIN retail.Stores AS s ON s.StoreId = o.StoreId
WHERE o.OrderDate >= DATEADD(day, -14, GETDATE())
GROUP BY s.City, o.Status`,

  'Customer value': `SELECT COUNT(*) AS Orders, SUM(Total) AS Revenue
FROM dbo.Orders
GROUP BY CustomerId`,

  'Best sellers': `SELECT Name, Units, Revenue
FROM dbo.TopProducts(5)`,
};

export type DemoQueryTitle = keyof typeof DEMO_QUERIES;

/** Gives each query's id by its title. */
export async function saveDemoQueries({ queries }: Services, connectionId: string): Promise<Record<string, string>> {
  const ids: Record<string, string> = {};
  for (const [title, sql] of Object.entries(DEMO_QUERIES)) {
    ids[title] = (await queries.save({ title, sql, connectionId })).id;
  }
  return ids;
}
