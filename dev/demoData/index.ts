import type { Services } from '@core/services/createServices';
import type { DevPorts } from '../addresses';
import { saveDirectConnection } from './connections';

/** Saves, through the app's own services, what a user of the demo shop would have. */
export async function loadDemoData(services: Services, ports: DevPorts): Promise<void> {
  await saveDirectConnection(services, ports);
}
