import { serverError } from '@test/fakes/replyEvents';
import { setUpChartPhone } from '@test/support/chartPhone';
import { valuesOf } from '@test/support/saveChart';
import { saveConnection } from '@test/support/saveConnection';
import { createServices } from '../createServices';
import { BACKGROUND_BUDGET_MS } from './ChartRefresher';

const backgroundWork = () => new Promise(setImmediate);

async function withBackgroundChart(minutes = 60) {
  const phone = await setUpChartPhone();
  const chart = await phone.addChart('SELECT 1');
  await phone.charts.setBackground(chart.id, minutes);
  const accessOfSecrets = () => [...phone.ports.secrets.items.values()].map(({ access }) => access);
  const wakeUp = () => createServices(phone.ports).charts.refreshDue();
  return { ...phone, chart, accessOfSecrets, wakeUp };
}

afterEach(() => jest.useRealTimers());

describe('in the background', () => {
  it('refreshes only the charts that have it turned on, on a locked phone too', async () => {
    const { ports, addChart, wakeUp, ran } = await withBackgroundChart();
    await addChart('SELECT 2');
    ports.secrets.state = 'locked';
    await wakeUp();
    expect(ran).toEqual(['SELECT 1']);
  });

  it.each([
    [30, 1],
    [58, 2],
    [-600, 2],
  ])('%i minutes after an hourly chart’s refresh, has run it %i times', async (minutes, times) => {
    const { wakeUp, passMinutes, ran } = await withBackgroundChart();
    await wakeUp();
    passMinutes(minutes);
    await wakeUp();
    expect(ran).toHaveLength(times);
  });

  it.each([
    [15, 1],
    [60, 2],
  ])('%i minutes after a daily chart failed, has run it %i times', async (minutes, times) => {
    const { replies, wakeUp, passMinutes, ran } = await withBackgroundChart(1440);
    replies['SELECT 1'] = [serverError()];
    await wakeUp();
    passMinutes(minutes);
    await wakeUp();
    expect(ran).toHaveLength(times);
  });

  it('ends within its budget and signs out when the server never answers', async () => {
    const { charts, chart, replies, server } = await withBackgroundChart();
    replies['SELECT 1'] = new Promise(() => undefined);
    jest.useFakeTimers();
    await Promise.all([charts.refreshDue(), jest.advanceTimersByTimeAsync(BACKGROUND_BUDGET_MS)]);
    expect((await charts.get(chart.id)).failure.message).toBe('The refresh ran out of time.');
    expect(server.openClients).toEqual([]);
  });

  it('does not repeat a refused login until the user has connected again', async () => {
    const { server, links, connection, wakeUp, passMinutes, ran } = await withBackgroundChart();
    server.state = 'refusing';
    await wakeUp();
    server.state = 'accepting';
    passMinutes(120);
    await wakeUp();
    expect(server.clients).toHaveLength(1);
    await links.connect(connection.id);
    passMinutes(120);
    await wakeUp();
    expect(ran).toEqual(['SELECT 1']);
  });

  it('does not run a procedure that the query has gained', async () => {
    const { queries, chart, wakeUp, ran } = await withBackgroundChart();
    await queries.save({ ...chart.query, sql: 'EXEC report' });
    await wakeUp();
    expect(ran).toEqual([]);
  });
});

describe('secrets and wake-ups', () => {
  it('are opened up by turning background refresh on', async () => {
    const { ports, accessOfSecrets } = await withBackgroundChart();
    expect([accessOfSecrets(), ports.backgroundTask.isStarted]).toEqual([['afterFirstUnlock'], true]);
  });

  it.each([
    ['it is turned off', ({ charts, chart }) => charts.setBackground(chart.id, undefined)],
    ['the chart is deleted', ({ charts, chart }) => charts.remove(chart.id)],
    ['the query is deleted', ({ queries, chart }) => queries.remove(chart.queryId)],
  ])('are taken back when %s', async (_name, act) => {
    const phone = await withBackgroundChart();
    await act(phone);
    await backgroundWork();
    expect([phone.accessOfSecrets(), phone.ports.backgroundTask.isStarted]).toEqual([['whenUnlocked'], false]);
  });

  it('stay open while another chart of the connection needs them', async () => {
    const { charts, chart, addChart, accessOfSecrets } = await withBackgroundChart();
    await charts.setBackground((await addChart()).id, 15);
    await charts.remove(chart.id);
    expect(accessOfSecrets()).toEqual(['afterFirstUnlock']);
  });

  it('do not follow a query to another connection', async () => {
    const { chart, accessOfSecrets, ...phone } = await withBackgroundChart();
    await phone.queries.setConnection(chart.queryId, (await saveConnection(phone)).id);
    await backgroundWork();
    expect(accessOfSecrets()).toEqual(['whenUnlocked', 'whenUnlocked']);
    expect((await phone.charts.get(chart.id)).backgroundMinutes).toBeUndefined();
  });

  it('are left alone when the phone allows no background work', async () => {
    const { ports, charts, connections, connection, addChart } = await setUpChartPhone();
    ports.backgroundTask.isAllowed = false;
    await expect(charts.setBackground((await addChart()).id, 60)).rejects.toMatchObject({ code: 'permissionDenied' });
    expect((await connections.get(connection.id)).secretAccess).toBe('whenUnlocked');
  });
});

describe('on opening the app', () => {
  async function reopenAfter(minutes: number, { sql = 'SELECT 1', keychain = 'unlocked' } = {}) {
    const phone = await setUpChartPhone();
    const { id } = await phone.addChart(sql);
    await phone.addChart('SELECT 2');
    await phone.charts.setPinned(id, true);
    await phone.charts.refreshAll();
    phone.ran.length = 0;
    phone.ports.inForeground.set(false);
    phone.charts.watchOpenings();
    phone.passMinutes(minutes);
    phone.ports.secrets.state = keychain;
    phone.ports.inForeground.set(true);
    await backgroundWork();
    return { ran: phone.ran, chart: await phone.charts.get(id) };
  }

  it('refreshes a stale chart only if it is pinned', async () => {
    expect((await reopenAfter(20)).ran).toEqual(['SELECT 1']);
  });

  it('leaves fresh data alone', async () => {
    expect((await reopenAfter(5)).ran).toEqual([]);
  });

  it('runs no procedure', async () => {
    expect((await reopenAfter(20, { sql: 'EXEC report' })).ran).toEqual([]);
  });

  it('keeps the data and asks for the user when the keychain is locked', async () => {
    const { chart } = await reopenAfter(20, { keychain: 'locked' });
    expect([valuesOf(chart), chart.failure.needsUser]).toEqual([['1'], true]);
  });
});
