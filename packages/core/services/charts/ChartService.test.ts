import { numbers, startOfNumbers } from '@test/fakes/replyEvents';
import { setUpChartPhone } from '@test/support/chartPhone';
import { valuesOf } from '@test/support/saveChart';
import { createServices } from '../createServices';
import { sourceOf } from './chart';

const SQL = 'SELECT n FROM t';

async function withRefreshedChart(reply = numbers(2)) {
  const phone = await setUpChartPhone({ [SQL]: reply });
  const { id } = await phone.addChart(SQL);
  await phone.charts.refresh(id);
  return { ...phone, id, chart: await phone.charts.get(id) };
}

async function saveWithRows(set: object, source: object = {}) {
  const { charts, addChart } = await setUpChartPhone();
  const chart = await addChart();
  const rows = {
    source: { ...sourceOf(chart.query), ...source },
    set: { columns: startOfNumbers.columns, rows: [['7']], truncated: false, ...set },
    fetchedAt: '2026-03-02T08:00:00.000Z',
  };
  return charts.save({ ...chart, rows });
}

it('shows the cached data after a restart with no network', async () => {
  const { ports, id } = await withRefreshedChart();
  ports.networkId.set(null);
  expect(valuesOf(await createServices(ports).charts.get(id))).toEqual(['1', '2']);
});

it('takes rows in hand as its data, with the time at which they were read', async () => {
  const chart = await saveWithRows({});
  expect([valuesOf(chart), chart.data.fetchedAt]).toEqual([['7'], '2026-03-02T08:00:00.000Z']);
});

it.each([
  ['the editor’s limit cut short', { truncated: true }, {}],
  ['a cancel cut short', { incomplete: true }, {}],
  ['other SQL gave', {}, { sql: 'SELECT 7 n' }],
  ['another connection gave', {}, { connectionId: 'other' }],
])('does not take rows that %s', async (_name, set, source) => {
  expect((await saveWithRows(set, source)).data).toBeUndefined();
});

it('shows no data once its query is edited', async () => {
  const { charts, queries, chart, id } = await withRefreshedChart();
  await queries.save({ ...chart.query, sql: 'SELECT n FROM other' });
  expect((await charts.get(id)).data).toBeUndefined();
});

it('shows no data once its connection leads to another database', async () => {
  const { charts, connections, connection, id } = await withRefreshedChart();
  await connections.save({ id: connection.id, settings: { ...connection, database: 'other' }, passwords: {} });
  expect((await charts.get(id)).data).toBeUndefined();
});

it('keeps its data when it and its query are renamed', async () => {
  const { charts, queries, chart } = await withRefreshedChart(numbers(9000));
  await queries.rename(chart.queryId, 'Totals');
  expect((await charts.save({ ...chart, title: 'Totals' })).data).toEqual(chart.data);
});

it('draws a new design from the few rows that it has kept', async () => {
  const { charts, chart } = await withRefreshedChart();
  const { data } = await charts.save({ ...chart, design: { ...chart.design, type: 'line' } });
  expect(data).toMatchObject({ model: { type: 'line' }, fetchedAt: chart.data.fetchedAt });
});

it('keeps only the columns for a new design when the rows were too many to keep', async () => {
  const { charts, chart } = await withRefreshedChart(numbers(9000));
  const saved = await charts.save({ ...chart, design: { ...chart.design, type: 'line' } });
  expect(saved).toMatchObject({ data: undefined, columns: [{ name: 'n' }] });
});

it('says so when its query is deleted', async () => {
  const { charts, queries, chart, id } = await withRefreshedChart();
  await queries.remove(chart.queryId);
  const { data, failure } = await charts.get(id);
  expect([data, failure.message]).toEqual([undefined, 'This chart’s query has been deleted.']);
});

it('removes the cached rows of a deleted query, and no others', async () => {
  const { ports, charts, queries, chart, addChart } = await withRefreshedChart();
  const other = await addChart();
  await charts.refresh(other.id);
  await queries.remove(chart.queryId);
  const caches = [...ports.storage.items.keys()].filter((key) => key.startsWith('chartCache:'));
  expect(caches).toEqual([`chartCache:${other.id}`]);
});

it('stores under 100 KB for a result of very many columns', async () => {
  const columns = Array.from({ length: 2000 }, (_, at) => ({
    name: at ? '東'.repeat(100) : 'n',
    type: { name: 'int' },
  }));
  const { ports, chart, id } = await withRefreshedChart([
    { kind: 'columns', columns },
    { kind: 'rows', rows: [columns.map(() => '1')] },
  ]);
  expect(valuesOf(chart)).toEqual(['1']);
  expect(Buffer.byteLength(ports.storage.items.get(`chartCache:${id}`))).toBeLessThan(100_000);
});

it('opens without data when its cache is damaged', async () => {
  const { ports, id } = await withRefreshedChart();
  ports.storage.items.set(`chartCache:${id}`, '{"version":1,"rec');
  expect(await createServices(ports).charts.get(id)).toMatchObject({ id, data: undefined });
});

it('puts a copy right after its chart', async () => {
  const { charts, addChart } = await setUpChartPhone();
  const first = await addChart(SQL, 'First');
  await addChart(SQL, 'Second');
  await charts.duplicate(first.id);
  expect((await charts.list()).records.map(({ title }) => title)).toEqual(['First', 'First copy', 'Second']);
});

it('gives a copy the data, but neither the pin nor the background refresh', async () => {
  const { charts, chart, id } = await withRefreshedChart();
  await charts.setPinned(id, true);
  await charts.setBackground(id, 60);
  expect(await charts.duplicate(id)).toMatchObject({ data: chart.data, isPinned: false, backgroundMinutes: undefined });
});

it('keeps a new order after a restart', async () => {
  const { ports, charts, addChart } = await setUpChartPhone();
  const [first, second] = [await addChart(), await addChart()];
  await charts.reorder([second.id, first.id]);
  expect((await createServices(ports).charts.list()).records).toMatchObject([{ id: second.id }, { id: first.id }]);
});

it('leaves nothing of a deleted chart in storage', async () => {
  const { ports, charts, id } = await withRefreshedChart();
  await charts.remove(id);
  expect([...ports.storage.items.keys()].filter((key) => key.includes(id))).toEqual([]);
});
