import { setImmediate as pendingWork } from 'node:timers/promises';
import { serverError, startOfNumbers } from '@test/fakes/replyEvents';
import { installAndroid, installIos } from '@test/support/widgets/phones';
import { MONDAY, WEDNESDAY } from '@test/support/widgets/widgetChart';
import { darkColors, lightColors } from '@ui/theme/colors';

// These run the phone's own entry, as the system does for a wake-up or a widget: from cold, with no screen.
jest.mock('../../packages/setup', () => ({}));
jest.mock('@device/deviceViews', () => ({}));
jest.mock('@ui/App', () => ({ createApp: () => () => null }));
jest.mock('@ui/pages/WidgetSetup', () => ({ createWidgetSetup: () => () => null }));
jest.mock('@device/createDevicePorts', () => ({ createDevicePorts: jest.fn() }));
jest.mock('expo', () => ({ registerRootComponent: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({ BackgroundTaskResult: {}, addExpirationListener: () => ({ remove() {} }) }));
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));

const SQL = 'SELECT n FROM payroll';
const reply = (value: string) => [startOfNumbers, { kind: 'rows', rows: [[value]] }];

/** On Monday at 08:00 the user pinned a chart of 4,711, with hourly background refresh, and closed the app. */
async function setUp<Home>(install: () => Home) {
  jest.resetModules();
  const home = install();
  const phone = await require('@test/support/chartPhone').setUpChartPhone({ [SQL]: reply('4711') });
  const clock = { now: MONDAY };
  const ports = { ...phone.ports, now: () => clock.now };
  const { charts, widgets } = require('@core/services/createServices').createServices(ports);
  const chart = await phone.addChart(SQL, 'Sales');
  await charts.refresh(chart.id);
  await charts.setBackground(chart.id, 60);
  await widgets.pin(chart.id);
  ports.inForeground.set(false);

  async function start() {
    require('@device/createDevicePorts').createDevicePorts.mockReturnValue(ports);
    require('../../index');
    await pendingWork();
  }
  function wakeUp(at: Date) {
    clock.now = at;
    return require('expo-task-manager').defineTask.mock.lastCall[1]();
  }
  return { ...phone, ports, charts, widgets, home, chart, clock, start, wakeUp, look: () => home.look(clock.now) };
}

describe.each([
  ['iOS', installIos],
  ['Android', installAndroid],
])('a widget on %s', (_, install) => {
  it('has the new value by the time a background wake-up ends', async () => {
    const { start, wakeUp, replies, home } = await setUp(install);
    replies[SQL] = reply('5022');
    await start();
    await wakeUp(WEDNESDAY);
    expect(home.storage()).toContain('5,022');
  });

  it('links to its chart', async () => {
    const { start, look, chart } = await setUp(install);
    await start();
    expect((await look()).link).toBe(`culvert://chart/${chart.id}`);
  });

  it('marks itself stale without a wake-up', async () => {
    const { start, look, clock } = await setUp(install);
    await start();
    const onMonday = await look();
    clock.now = WEDNESDAY;
    expect([onMonday, await look()].map(({ words }) => words.includes('Stale'))).toEqual([false, true]);
  });

  it('keeps Monday’s chart and its time when Wednesday’s refresh fails', async () => {
    const { start, wakeUp, look, replies } = await setUp(install);
    replies[SQL] = [serverError()];
    await start();
    await wakeUp(WEDNESDAY);
    const wanted = ['4,711', 'Fetched Mon 4 Jan, 08:00', 'Stale · Refresh failed'];
    expect((await look()).words.split('\n')).toEqual(expect.arrayContaining(wanted));
  });

  it('stores nothing of a chart that has been unpinned', async () => {
    const { start, wakeUp, widgets, chart, home } = await setUp(install);
    await start();
    const before = home.storage();
    await widgets.unpin(chart.id);
    await wakeUp(MONDAY);
    expect([before, home.storage()].map((stored) => /4,711|Sales/.test(stored))).toEqual([true, false]);
  });

  it.each([
    ['Chart deleted', ({ charts, chart }) => charts.remove(chart.id)],
    ['Cannot be read', ({ ports, chart }) => ports.storage.setItem(`chart:${chart.id}`, '{"vers')],
  ])('can say “%s” after a restart', async (heading, arrange) => {
    const phone = await setUp(install);
    await arrange(phone);
    await phone.start();
    expect((await phone.look()).words).toContain(heading);
  });
});

it('asks iOS for no reload when a restart finds nothing changed', async () => {
  const { start, ports, clock, home } = await setUp(installIos);
  await start();
  const before = home.storage();
  clock.now = new Date(MONDAY.getTime() + 60_000);
  const homeScreen = require('@widgets/createHomeScreen').createHomeScreen(ports.now);
  await require('@core/services/createServices')
    .createServices({ ...ports, homeScreen })
    .widgets.publish();
  expect(home.storage()).toBe(before);
});

describe('an Android widget', () => {
  it('is laid out anew when it is resized', async () => {
    const { start, home } = await setUp(installAndroid);
    await start();
    await home.send('WIDGET_RESIZED', { width: 260, height: 410 });
    expect(home.drawn().light.children[0].props.svgString).toContain('viewBox="0 0 260 410"');
  });

  it('comes in light and dark', async () => {
    const { start, home } = await setUp(installAndroid);
    await start();
    expect(home.drawn()).toMatchObject({
      light: { props: { backgroundColor: lightColors.surface } },
      dark: { props: { backgroundColor: darkColors.surface } },
    });
  });

  it('is forgotten when it is removed', async () => {
    const { start, home, ports } = await setUp(installAndroid);
    await start();
    await home.send('WIDGET_DELETED');
    expect(await ports.storage.getItem('widget:1')).toBeNull();
  });
});
