import type { Services } from '@core/services/createServices';
import { Providers } from './Providers';
import { Shell } from './Shell';

/** Makes the root component over the services that an entry has built. */
export function createApp(services: Services) {
  return () => (
    <Providers services={services}>
      <Shell />
    </Providers>
  );
}
