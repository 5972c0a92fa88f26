import { type ChartDesign, DEFAULT_DESIGN } from '@core/chart/design';
import type { Services } from '@core/services/createServices';
import { type DemoQueryTitle, saveDemoQueries } from './queries';

interface DemoChart {
  title: string;
  query: DemoQueryTitle;
  design: Partial<ChartDesign>;
  isPinned?: boolean;
}

const column = (name: string) => ({ name, occurrence: 0 });
const revenue: Partial<ChartDesign> = { ys: [column('Revenue')], format: { style: 'currency', currency: 'EUR' } };

const DEMO_CHARTS: DemoChart[] = [
  {
    title: 'Daily revenue',
    query: 'Daily revenue',
    design: { ...revenue, type: 'line', x: column('OrderDate') },
    isPinned: true,
  },
  {
    title: 'Orders last month',
    query: 'Monthly sales',
    design: { type: 'number', x: column('Month'), ys: [column('Orders')] },
    isPinned: true,
  },
  {
    title: 'Revenue by store',
    query: 'Revenue by store',
    design: { ...revenue, type: 'pie', x: column('City'), sort: 'largest' },
    isPinned: true,
  },
  {
    title: 'Best sellers',
    query: 'Best sellers',
    design: { ...revenue, type: 'bar', x: column('Name'), sort: 'largest' },
  },
  {
    title: 'Orders in the last two weeks',
    query: 'Recent orders by store',
    design: { type: 'bar', x: column('City'), ys: [column('Orders')], split: column('Status'), stacked: true },
  },
  { title: 'Customer value', query: 'Customer value', design: { ...revenue, type: 'scatter', x: column('Orders') } },
];

/** Saves a chart of every type, each with its query. None has data yet. */
export async function saveDemoCharts(services: Services, connectionId: string): Promise<void> {
  const queryIds = await saveDemoQueries(services, connectionId);
  for (const { title, query, design, isPinned } of DEMO_CHARTS) {
    const chart = await services.charts.save({
      title,
      queryId: queryIds[query],
      design: { ...DEFAULT_DESIGN, ...design },
    });
    if (isPinned) await services.charts.setPinned(chart.id, true);
  }
}
