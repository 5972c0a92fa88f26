import type { Services } from '@core/services/createServices';
import { type NativeViews, NativeViewsContext } from './nativeViews';
import { Providers } from './Providers';
import { Shell } from './Shell';

/** Makes the root component over the services and the native views that an entry has built. */
export function createApp(services: Services, views: NativeViews) {
  return () => (
    <NativeViewsContext value={views}>
      <Providers services={services}>
        <Shell />
      </Providers>
    </NativeViewsContext>
  );
}
