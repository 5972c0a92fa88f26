import { setUpChartPhone } from '@test/support/chartPhone';
import { renderApp } from '@test/support/renderApp';
import { press } from '@test/support/user';
import { screen, waitFor } from '@testing-library/react-native';

async function startFromWidget(sql = 'SELECT 1') {
  const phone = await setUpChartPhone();
  const { id } = await phone.addChart(sql, 'Sales');
  const tapWidget = () => phone.ports.appLinks.open(`culvert://chart/${id}`);
  tapWidget();
  const { services } = await renderApp({ ports: phone.ports });
  await screen.findByRole('heading', { name: 'Sales' });
  return { ...phone, tapWidget, chart: () => services.charts.get(id) };
}

it('opens a chart from a cold start, above the other charts', async () => {
  await startFromWidget();
  await press('Back');
  expect(await screen.findByRole('heading', { name: 'Charts' })).toBeOnTheScreen();
});

it('refreshes the chart at each tap on its widget', async () => {
  const { ran, tapWidget, chart } = await startFromWidget();
  await waitFor(async () => expect((await chart()).data).toBeDefined());
  tapWidget();
  await waitFor(() => expect(ran).toEqual(['SELECT 1', 'SELECT 1']));
});

it('runs no procedure for a link', async () => {
  const { ran, chart } = await startFromWidget('EXEC dbo.Report');
  await waitFor(async () => expect((await chart()).failure).toBeDefined());
  expect(ran).toEqual([]);
});
