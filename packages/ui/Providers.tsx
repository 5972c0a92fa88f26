import type { Services } from '@core/services/createServices';
import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { i18next } from './assets/i18n';
import { createQueryClient } from './service/queryClient';
import { ServicesContext } from './service/useServices';

/** All that a React root needs around its screens. */
export function Providers({ services, children }: PropsWithChildren<{ services: Services }>) {
  const [queryClient] = useState(createQueryClient);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <I18nextProvider i18n={i18next}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>{children}</KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
