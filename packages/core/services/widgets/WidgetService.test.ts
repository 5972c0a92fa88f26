import { CulvertError } from '@core/ports/errors';
import { MemoryHomeScreen } from '@dev/standIns/MemoryHomeScreen';
import { serverError } from '@test/fakes/replyEvents';
import { setUpChartPhone } from '@test/support/chartPhone';
import { createServices } from '../createServices';
import { refreshInBackground } from './refreshInBackground';

const SQL = 'SELECT n FROM payroll';

async function withPinnedChart() {
  const phone = await setUpChartPhone();
  const chart = await phone.addChart(SQL, 'Sales');
  await phone.charts.refresh(chart.id);
  await phone.widgets.pin(chart.id);

  const slot = (number = 1) => phone.ports.homeScreen.shown.current()[number];
  async function pinAnother(title: string) {
    const { id } = await phone.addChart(SQL, title);
    await phone.widgets.pin(id);
    return id;
  }
  return { ...phone, chart, slot, pinAnother };
}

describe('a slot', () => {
  it('keeps its chart when an earlier one is unpinned', async () => {
    const { widgets, chart, slot, pinAnother } = await withPinnedChart();
    await pinAnother('Costs');
    await widgets.unpin(chart.id);
    expect(slot(2).title).toBe('Costs');
  });

  it('is cleared by unpinning', async () => {
    const { widgets, chart, slot } = await withPinnedChart();
    await widgets.unpin(chart.id);
    expect(slot()).toEqual({ kind: 'nothingPinned' });
  });

  it('goes to the next chart that is pinned, once it is vacant', async () => {
    const { charts, chart, slot, pinAnother } = await withPinnedChart();
    await charts.remove(chart.id);
    await pinAnother('Costs');
    expect(slot().title).toBe('Costs');
  });

  it('is not shared by two charts that are pinned at once', async () => {
    const { slot, pinAnother } = await withPinnedChart();
    await Promise.all([pinAnother('A'), pinAnother('B')]);
    expect([slot(2).title, slot(3).title]).toEqual(['A', 'B']);
  });

  it('is not taken from its chart unasked', async () => {
    const { pinAnother } = await withPinnedChart();
    for (const title of 'BCDEF') await pinAnother(title);
    await expect(pinAnother('G')).rejects.toMatchObject({ code: 'conflict' });
  });

  it('unpins the chart that it gives up', async () => {
    const { widgets, charts, chart, addChart } = await withPinnedChart();
    await widgets.pinTo(1, (await addChart()).id);
    expect((await charts.get(chart.id)).isPinned).toBe(false);
  });
});

describe('a widget', () => {
  it('is told no host or SQL, not even through a failure', async () => {
    const { widgets, charts, chart, replies, slot } = await withPinnedChart();
    replies[SQL] = [serverError({ text: 'No payroll on db.example.test for reader.' })];
    await charts.refresh(chart.id);
    await widgets.publish();
    expect(slot().trouble).toBe('failed');
    expect(JSON.stringify(slot())).not.toMatch(/payroll|example|reader/);
  });

  it('keeps its chart, and asks to be opened, while the keychain is locked', async () => {
    const { chart, slot, ...phone } = await withPinnedChart();
    await phone.charts.setBackground(chart.id, 15);
    const { fetchedAt } = slot().data;
    phone.passMinutes(20);
    jest.spyOn(phone.ports.secrets, 'get').mockRejectedValue(new CulvertError('deviceLocked', 'The phone is locked.'));
    await refreshInBackground(createServices(phone.ports), new AbortController().signal);
    expect(slot()).toMatchObject({ trouble: 'needsUser', data: { model: { kind: 'plot' }, fetchedAt } });
  });

  it('drops data that no longer belongs to the query', async () => {
    const { widgets, queries, chart, slot } = await withPinnedChart();
    await queries.save({ ...chart.query, sql: 'SELECT n FROM costs' });
    await widgets.publish();
    expect(slot().data).toBeUndefined();
  });

  it('learns that its query was deleted', async () => {
    const { widgets, queries, chart, slot } = await withPinnedChart();
    await queries.remove(chart.queryId);
    await widgets.publish();
    expect(slot().trouble).toBe('queryDeleted');
  });

  it.each([
    [24, undefined],
    [1, 15],
    [2, 60],
    [12, 360],
    [30, 1440],
  ])('goes stale after %i hours when its background interval is %s minutes', async (hours, minutes) => {
    const { widgets, charts, chart, slot } = await withPinnedChart();
    await charts.setBackground(chart.id, minutes);
    await widgets.publish();
    expect(Date.parse(slot().data.staleAt) - Date.parse(slot().data.fetchedAt)).toBe(hours * 3_600_000);
  });

  it('follows a change to its chart unasked', async () => {
    const { widgets, charts, chart, ports } = await withPinnedChart();
    widgets.keepPublished();
    await widgets.publish();
    const next = new Promise((resolve) => ports.homeScreen.shown.subscribe(resolve));
    await charts.save({ id: chart.id, queryId: chart.queryId, design: chart.design, title: 'Takings' });
    expect(await next).toMatchObject({ 1: { title: 'Takings' } });
  });

  it('is not laid out again while nothing has changed', async () => {
    const { widgets, ports } = await withPinnedChart();
    const show = jest.spyOn(ports.homeScreen, 'show');
    await widgets.publish();
    expect(show).not.toHaveBeenCalled();
  });

  it('is written again after a write that failed', async () => {
    const { widgets, chart, ports, slot } = await withPinnedChart();
    jest.spyOn(ports.homeScreen, 'show').mockRejectedValueOnce(new Error('No space'));
    await expect(widgets.unpin(chart.id)).rejects.toThrow('No space');
    await widgets.publish();
    expect(slot()).toEqual({ kind: 'nothingPinned' });
  });
});

it('does not hand a picked widget to another pinned chart when its own is deleted', async () => {
  const { ports, chart, pinAnother } = await withPinnedChart();
  await pinAnother('Costs');
  const homeScreen = new MemoryHomeScreen('picked', [41]);
  const { widgets, charts } = createServices({ ...ports, homeScreen });
  await widgets.pinTo(41, chart.id);
  await charts.remove(chart.id);
  await widgets.publish();
  expect(homeScreen.shown.current()).toEqual({ 41: { kind: 'chartDeleted' } });
});
