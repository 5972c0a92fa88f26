import { CHART_TYPES } from '@core/chart/design';
import { createServices } from '@core/services/createServices';
import { setUpDemoServer } from '@test/support/demoServer';
import { saveDemoCharts } from './charts';

const demo = setUpDemoServer();

it('draws a chart of every type from the demo server', async () => {
  const services = createServices(demo.createPorts());
  await saveDemoCharts(services, (await demo.saveConnection(services)).id);
  await services.charts.refreshAll();
  const drawn = (await services.charts.list()).records.map(({ data, failure }) => failure?.message ?? data.model.type);
  expect(new Set(drawn)).toEqual(new Set(CHART_TYPES));
});
