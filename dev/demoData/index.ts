import type { Services } from '@core/services/createServices';
import type { DevPorts } from '../addresses';
import { saveDemoCharts } from './charts';
import { saveDirectConnection, saveTunnelledConnections } from './connections';
import { saveDemoScript } from './scripts';

/** Saves, through the app's own services, what a user of the demo shop would have. */
export async function loadDemoData(services: Services, ports: DevPorts): Promise<void> {
  const shop = await saveDirectConnection(services, ports);
  await saveTunnelledConnections(services, ports);
  await saveDemoScript(services, shop.id);
  await saveDemoCharts(services, shop.id);
  await services.charts.refreshAll();
}
