import type { Services } from '@core/services/createServices';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { i18next } from './assets/i18n';
import { Shell } from './Shell';
import { createQueryClient } from './service/queryClient';
import { ServicesContext } from './service/useServices';

/** Makes the root component over the services that an entry has built. */
export function createApp(services: Services) {
  return () => <App services={services} />;
}

function App({ services }: { services: Services }) {
  const [queryClient] = useState(createQueryClient);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <I18nextProvider i18n={i18next}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <Shell />
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
