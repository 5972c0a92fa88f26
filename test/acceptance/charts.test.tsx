import type { ChartDesign } from '@core/chart/design';
import { createServices } from '@core/services/createServices';
import { columnRef } from '@test/support/charts';
import { setUpDemoServer } from '@test/support/demoServer';
import { renderApp } from '@test/support/renderApp';
import { saveChart } from '@test/support/saveChart';
import { fill, openTab, press } from '@test/support/user';
import { act, screen, waitFor } from '@testing-library/react-native';

const demo = setUpDemoServer();

const CITIES = `SELECT N'Oslo' AS city, 80 AS n UNION ALL SELECT N'Lyon', 20 UNION ALL SELECT N'Oslo', 15`;
const PIE: Partial<ChartDesign> = { type: 'pie', x: columnRef('city') };

/** Opens the Charts tab after a restart, with a chart named Sales that an earlier run saved and refreshed. */
async function openWithSales(sql = CITIES, design = PIE) {
  const ports = demo.createPorts();
  const earlier = createServices(ports);
  const chart = await saveChart(earlier, (await demo.saveConnection(earlier)).id, sql, { design });
  await earlier.charts.refresh(chart.id);
  const { services } = await renderApp({ ports });
  await openTab('Charts');
  return { ports, services, chart };
}

const openSales = () => press(/^Sales/);

it('makes a chart of a saved query in three taps', async () => {
  await renderApp({
    ports: demo.createPorts(),
    async arrange(services) {
      const connection = await demo.saveConnection(services);
      await services.queries.save({ title: 'Cities', sql: CITIES, connectionId: connection.id });
    },
  });
  await openTab('Charts');

  await press('New chart');
  await press(/^Cities/);
  await press('Save chart');

  expect(await screen.findByText(/^Data from/)).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /^Bar chart/ })).toBeOnTheScreen();
  expect(screen.getByText('95')).toBeOnTheScreen();
});

it('charts all the rows of a result that the editor’s limit cut short', async () => {
  await renderApp({ ports: demo.createPorts(), arrange: demo.saveConnection });
  await press(/^Shop/);
  await press('Query editor');
  await fill('SQL', `SELECT TOP 1400 N'all' AS kind, 1 AS n FROM dbo.Orders`);
  await press('Run');

  await press('Chart this');
  await screen.findByRole('img', { name: /1,400/ });
  await press('Save chart');

  expect(await screen.findByText('1,400')).toBeOnTheScreen();
});

it('redraws the preview for a new type, offline too', async () => {
  const { ports } = await openWithSales();
  act(() => ports.networkId.set(null));
  await press('More for Sales');
  await press('Edit');

  await press('Line', 'radio');

  expect(await screen.findByRole('img', { name: /^Line chart/ })).toBeOnTheScreen();
});

it('keeps the last good chart when a refresh fails, and says so', async () => {
  const { ports } = await openWithSales();
  act(() => ports.networkId.set(null));

  await press('Refresh all');

  expect(await screen.findByText('Refresh failed')).toBeOnTheScreen();
  expect(screen.getByText('115')).toBeOnTheScreen();
});

it('offers bars for a pie of mixed signs', async () => {
  await openWithSales(`SELECT N'Oslo' AS city, 80 AS n UNION ALL SELECT N'Lyon', -20`);
  await openSales();

  await press('Show as bars');

  expect(await screen.findByRole('img', { name: /^Bar chart/ })).toBeOnTheScreen();
});

it('gives the shares of the slices that the legend leaves on', async () => {
  await openWithSales();
  await openSales();

  await press(/^Oslo/, 'checkbox');

  expect(screen.getByRole('checkbox', { name: /^Lyon/ })).toHaveTextContent(/100%/);
});

it('leaves a hidden slice out of the picture to share, and says so', async () => {
  await openWithSales();
  await openSales();
  await press(/^Oslo/, 'checkbox');

  await press('Share as a picture');

  await screen.findByRole('button', { name: 'Share PNG' });
  expect(screen.getAllByRole('img').at(-1)).toHaveAccessibleName(/Total of those shown: 20\. .*Hidden: Oslo\.$/);
});

it('runs SQL that changed on another device once the user has read it', async () => {
  const { services, chart } = await openWithSales();
  const sql = `SELECT N'Oslo' AS city, 300 AS n UNION ALL SELECT N'Lyon', 21`;
  await act(() => services.queries.receive({ ...chart.query, sql }));
  await openSales();
  expect(await screen.findByRole('button', { name: 'Refresh' })).toBeDisabled();

  await press('Review changed SQL');
  await screen.findByText(sql);
  await press('Run this SQL');

  expect(await screen.findByText('321')).toBeOnTheScreen();
});

it.each([
  ['Turn on', 60],
  ['Cancel', undefined],
])('explains the keychain before background refresh, and heeds "%s"', async (answer, minutes) => {
  const { services, chart } = await openWithSales();
  await openSales();
  await press(/^Background refresh/);
  await press('Every hour');
  await screen.findByText(/passwords and SSH key of Shop become readable/);

  await press(answer);

  await screen.findByText(minutes ? 'Every hour' : 'Off');
  expect((await services.charts.get(chart.id)).backgroundMinutes).toBe(minutes);
});

it('shares a PNG that is named after the chart', async () => {
  const { ports } = await openWithSales();
  await openSales();

  await press('Share as a picture');
  await press('Share PNG');

  await waitFor(() => expect(ports.files.shared).toMatchObject([{ name: 'Sales.png', mimeType: 'image/png' }]));
});

it('moves a copy above its original', async () => {
  await openWithSales();
  await press('More for Sales');
  await press('Duplicate');
  await press('More for Sales copy');
  await press('Reorder charts');

  await press('Move Sales copy up');
  await press('Done');

  await waitFor(() => expect(screen.getAllByText(/^Sales/)[0]).toHaveTextContent('Sales copy'));
});

it('returns to the tab after deleting the open chart', async () => {
  await openWithSales();
  await openSales();

  await press('More');
  await press('Delete');
  await screen.findByText('Delete “Sales”?');
  await press('Delete');

  expect(await screen.findByText('No charts yet')).toBeOnTheScreen();
});
