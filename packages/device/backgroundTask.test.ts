import type { Ports } from '@core/ports/ports';
import { createServices, type Services } from '@core/services/createServices';
import { refreshInBackground } from '@core/services/widgets/refreshInBackground';
import { setUpDemoBastion } from '@test/support/demoBastion';
import { setUpDemoServer } from '@test/support/demoServer';
import { saveChart, valuesOf } from '@test/support/saveChart';
import { addExpirationListener, BackgroundTaskStatus, getStatusAsync, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { defineBackgroundTask, deviceBackgroundTask } from './backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  addExpirationListener: jest.fn(() => ({ remove: jest.fn() })),
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

const demo = setUpDemoServer();
const startBastion = setUpDemoBastion(demo);

const COUNT_STORES = 'SELECT COUNT(*) AS n FROM retail.Stores';

afterEach(() => jest.clearAllMocks());

/** A locked phone whose user has turned background refresh on for a chart of each query. */
async function setUpPhone(connect: (services: Services) => Promise<{ id: string }>, queries = [COUNT_STORES]) {
  const ports = demo.createPorts({ backgroundTask: deviceBackgroundTask });
  const services = createServices(ports);
  const connection = await connect(services);
  for (const sql of queries)
    await services.charts.setBackground((await saveChart(services, connection.id, sql)).id, 60);
  ports.inForeground.set(false);
  ports.secrets.state = 'locked';
  return ports;
}

/** Starts the app anew, as the system does, and runs the task that was registered. */
async function wakeUp(ports: Ports) {
  defineBackgroundTask((signal) => refreshInBackground(createServices(ports), signal));
  const [registeredName] = jest.mocked(registerTaskAsync).mock.lastCall;
  await new Map(jest.mocked(defineTask).mock.calls).get(registeredName)();
  return (await createServices(ports).charts.list()).records;
}

it('refreshes a chart from a cold start', async () => {
  const ports = await setUpPhone(demo.saveConnection);
  expect((await wakeUp(ports)).map(valuesOf)).toEqual([['5']]);
});

it('gives a failing chart the server’s message, and the next one its rows', async () => {
  const [first, second] = await wakeUp(await setUpPhone(demo.saveConnection, ['SELECT n FROM missing', COUNT_STORES]));
  expect([first.failure.message, valuesOf(second)]).toEqual(["Invalid object name 'missing'.", ['5']]);
});

it('refreshes six charts behind a bastion with one sign-in', async () => {
  const bastion = await startBastion();
  const values = ['1', '2', '3', '4', '5', '6'];
  const connect = async (services: Services) => {
    await bastion.trust(services);
    return bastion.saveConnection(services);
  };
  const charts = await wakeUp(
    await setUpPhone(
      connect,
      values.map((value) => `SELECT ${value} AS n`),
    ),
  );
  expect([charts.flatMap(valuesOf), bastion.signIns.length]).toEqual([values, 1]);
});

it('sends no password to a bastion that is not trusted yet, and waits for the user', async () => {
  const bastion = await startBastion();
  const [chart] = await wakeUp(await setUpPhone(bastion.saveConnection));
  expect([chart.failure.needsUser, bastion.requests]).toEqual([true, []]);
});

it('ends when the system takes its time back', async () => {
  const running = wakeUp(await setUpPhone(demo.saveConnection, ["WAITFOR DELAY '00:00:20'; SELECT 1 AS n"]));
  const [expire] = jest.mocked(addExpirationListener).mock.lastCall;
  expire();
  expect(await running).toMatchObject([{ failure: { message: 'The refresh ran out of time.' } }]);
});

it('points to Settings when the phone allows no background work', async () => {
  jest.mocked(getStatusAsync).mockResolvedValueOnce(BackgroundTaskStatus.Restricted);
  await expect(deviceBackgroundTask.start()).rejects.toMatchObject({ code: 'permissionDenied' });
});
