import { CHART_ROW_LIMIT } from '@core/chart/design';
import type { SqlEvent } from '@core/ports/sqlClient';
import { numberRows, numbers, serverError, startOfNumbers } from '@test/fakes/replyEvents';
import { setUpChartPhone } from '@test/support/chartPhone';
import { valuesOf } from '@test/support/saveChart';
import { FOREGROUND_BUDGET_MS } from './ChartRefresher';
import { sourceOf } from './chart';

const backgroundWork = () => new Promise(setImmediate);

/** Refreshes a chart whose query gets this reply, and one more behind it. */
async function refreshPair(reply: SqlEvent[] | Promise<SqlEvent[]>, meanwhile?: () => Promise<void>) {
  const phone = await setUpChartPhone({ 'SELECT 1': reply, 'SELECT 2': numbers(2) });
  await phone.addChart('SELECT 1');
  await phone.addChart('SELECT 2');
  await Promise.all([phone.charts.refreshAll(), meanwhile?.()]);
  const [first, second] = (await phone.charts.list()).records;
  return { ...phone, first, second };
}

/** A refresh that has reached the server, and ends when the test calls `finish`. */
async function startRefresh() {
  let answer: (events: SqlEvent[]) => void;
  const reply = new Promise<SqlEvent[]>((resolve) => {
    answer = resolve;
  });
  const phone = await setUpChartPhone({ 'SELECT 1': reply });
  const chart = await phone.addChart('SELECT 1');
  const refresh = phone.charts.refresh(chart.id);
  await backgroundWork();
  const finish = () => {
    answer(numbers(3));
    return refresh;
  };
  return { ...phone, chart, finish };
}

afterEach(() => jest.useRealTimers());

it('refreshes the charts of a connection with one login and one request, and signs out', async () => {
  const { server } = await refreshPair(numbers(1));
  expect(server.clients).toMatchObject([{ requests: [expect.anything()], isOpen: false }]);
});

it('runs a query once for all the charts that draw it', async () => {
  const { charts, addChart, ran } = await setUpChartPhone();
  await charts.duplicate((await addChart()).id);
  await charts.refreshAll();
  expect([ran.length, (await charts.list()).records.map(valuesOf)]).toEqual([1, [['1'], ['1']]]);
});

it('drops the rows that came before an error, and goes on to the next chart', async () => {
  const { first, second } = await refreshPair([startOfNumbers, numberRows(5), serverError()]);
  expect(first).toMatchObject({ data: undefined, failure: { message: 'Divide by zero error encountered.' } });
  expect(valuesOf(second)).toEqual(['1', '2']);
});

it('cuts a stalled query short in time for the next chart', async () => {
  jest.useFakeTimers();
  const stalled = new Promise<never>(() => undefined);
  const { first, second } = await refreshPair(stalled, () => jest.advanceTimersByTimeAsync(FOREGROUND_BUDGET_MS));
  expect([first.failure.message, valuesOf(second)]).toEqual(['The refresh ran out of time.', ['1', '2']]);
});

it('does not blame a chart whose rows the server held back behind a stalled query', async () => {
  jest.useFakeTimers();
  const stalled = new Promise<never>(() => undefined);
  const { charts, addChart, replies } = await setUpChartPhone({ 'SELECT 1': stalled, 'SELECT 2': stalled });
  await addChart('SELECT 1');
  await addChart('SELECT 2');
  const refresh = charts.refreshAll();
  await jest.advanceTimersByTimeAsync(1);
  replies['SELECT 1'] = numbers(1);
  await Promise.all([refresh, jest.advanceTimersByTimeAsync(FOREGROUND_BUDGET_MS)]);
  expect((await charts.list()).records.map(valuesOf)).toEqual([['1'], undefined]);
});

it('says Truncated past 100,000 rows, and goes on in the same session', async () => {
  const { first, second, server } = await refreshPair(numbers(CHART_ROW_LIMIT + 1));
  expect(first.data.model.notes).toContainEqual(expect.objectContaining({ kind: 'truncated' }));
  expect([valuesOf(second), server.clients.length]).toEqual([['1', '2'], 1]);
});

it('reads past the editor’s row limit', async () => {
  const { charts, addChart } = await setUpChartPhone({ 'SELECT 1': numbers(1400) });
  const { set } = await charts.readRows(sourceOf((await addChart('SELECT 1')).query), 'tap');
  expect([set.rows.length, set.truncated]).toEqual([1400, false]);
});

it('draws the result set that the chart was made from', async () => {
  const { charts, addChart } = await setUpChartPhone({ 'SELECT 1': [...numbers(1), ...numbers(2), ...numbers(3)] });
  const { id } = await charts.save({ ...(await addChart('SELECT 1')), setIndex: 1 });
  await charts.refresh(id);
  expect(valuesOf(await charts.get(id))).toEqual(['1', '2']);
});

it('says so when the query returns no result', async () => {
  expect((await refreshPair([])).first.failure.message).toBe('The query returned no result.');
});

it('keeps the last good data beside a failure', async () => {
  const { charts, ports, first } = await refreshPair(numbers(1));
  ports.networkId.set(null);
  await charts.refresh(first.id);
  expect(await charts.get(first.id)).toMatchObject({ data: first.data, failure: { message: 'No network' } });
});

it('forgets a failure with the next good refresh', async () => {
  const { charts, replies, first } = await refreshPair([serverError()]);
  replies['SELECT 1'] = numbers(1);
  await charts.refresh(first.id);
  expect((await charts.get(first.id)).failure).toBeUndefined();
});

it('runs a chart that failed behind the others next time', async () => {
  const { charts, ran } = await refreshPair([serverError()]);
  await charts.refreshAll();
  expect(ran.slice(2)).toEqual(['SELECT 2', 'SELECT 1']);
});

it('refuses SQL that writes without dialling', async () => {
  const { charts, addChart, server } = await setUpChartPhone();
  const { id } = await addChart('SELECT 1 n DELETE orders');
  await charts.refresh(id);
  expect((await charts.get(id)).failure.message).toBe('A chart cannot run this query: DELETE can change data.');
  expect(server.clients).toEqual([]);
});

it('runs SQL from another device only once the user has seen it', async () => {
  const { charts, queries, addChart, ran } = await setUpChartPhone();
  const { id, query } = await addChart();
  const received = await queries.receive({ ...query, sql: 'SELECT 9 n' });
  await charts.refresh(id);
  expect(ran).toEqual([]);
  await queries.markSeen(received);
  await charts.refresh(id);
  expect(ran).toEqual(['SELECT 9 n']);
});

it.each([
  ['tap', 1],
  ['link', 0],
])('on a %s, runs a procedure %i times', async (trigger, times) => {
  const { charts, addChart, ran } = await setUpChartPhone();
  await charts.refresh((await addChart('EXEC report')).id, trigger);
  expect(ran).toHaveLength(times);
});

it('sends a procedure last and once, though a query before it is cut short', async () => {
  const { charts, addChart, server } = await setUpChartPhone({ 'SELECT 1': [serverError()] });
  await addChart('EXEC report');
  await addChart('SELECT 1');
  await charts.refreshAll();
  const calls = server.clients[0].requests.filter(Array.isArray).flat();
  expect(calls.map(({ parameters }) => parameters[0].value)).toEqual(['SELECT 1', 'EXEC report']);
});

it('still tells of a procedure’s possible write after a refresh that could not run it', async () => {
  const escaped: SqlEvent = { kind: 'output', name: '@escaped', type: { name: 'bit' }, value: '1' };
  const { charts, addChart } = await setUpChartPhone({ 'EXEC report': [escaped] });
  const { id } = await addChart('EXEC report');
  await charts.refresh(id, 'tap');
  await charts.refresh(id, 'background');
  expect((await charts.list()).records[0].failure.mayHaveWritten).toBe(true);
});

it('says that a procedure was not checked when an error ends its reply', async () => {
  const { charts, addChart } = await setUpChartPhone({ 'EXEC report': [serverError()] });
  await addChart('EXEC report');
  await charts.refreshAll();
  expect((await charts.list()).records[0].failure.hint).toContain('could not check');
});

it('joins a refresh that is under way', async () => {
  const { charts, chart, ran, finish } = await startRefresh();
  const again = charts.refresh(chart.id);
  await backgroundWork();
  await Promise.all([finish(), again]);
  expect([ran, charts.refreshing.current().size]).toEqual([['SELECT 1'], 0]);
});

it('ends with the rows of SQL that was saved and refreshed while the old SQL ran', async () => {
  const { charts, queries, chart, finish } = await startRefresh();
  await queries.save({ ...chart.query, sql: 'SELECT 9' });
  const again = charts.refresh(chart.id);
  await backgroundWork();
  await Promise.all([finish(), again]);
  expect(valuesOf(await charts.get(chart.id))).toEqual(['1']);
});

it('stores nothing for a chart that was deleted while its query ran', async () => {
  const { charts, ports, chart, finish } = await startRefresh();
  await charts.remove(chart.id);
  await finish();
  expect(ports.storage.items.has(`chartCache:${chart.id}`)).toBe(false);
});

describe('rows that broke off inside the query’s own TRY', () => {
  const brokenOff: SqlEvent[] = [startOfNumbers, numberRows(2), { kind: 'uncountedEnd', whole: false }];

  it('are marked Incomplete', async () => {
    const { first } = await refreshPair(brokenOff);
    expect(first.data.model.notes).toMatchObject([{ badge: 'Incomplete' }]);
  });

  it('are not kept for a redesign, which would take them for whole', async () => {
    const { charts, first } = await refreshPair(brokenOff);
    expect(await charts.cachedRows(first.id)).toBeUndefined();
  });
});
