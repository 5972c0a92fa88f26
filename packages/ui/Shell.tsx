import { NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { Provider as AtomProvider } from 'jotai';
import { useEffect } from 'react';
import { ErrorBoundary } from './components/ErrorBoundary';
import { SheetHost } from './components/Sheet/SheetHost';
import { ToastHost } from './components/Toast';
import { useAppTheme } from './hooks/useAppTheme';
import { ConnectPrompts } from './modules/ConnectPrompts';
import { useLinking } from './router/linking';
import { Router } from './router/Router';
import { useRefreshChartsOnOpening } from './service/charts';
import { useQuickActions } from './service/shortcuts';
import { useKeepSynced } from './service/sync';

/** Holds the splash screen until the fonts and the chosen appearance are known, then shows the screens. */
export function Shell() {
  const theme = useAppTheme();
  const linking = useLinking();
  const isReady = theme !== undefined;

  useRefreshChartsOnOpening();
  useKeepSynced();
  useQuickActions();
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <NavigationContainer {...linking} theme={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <ErrorBoundary>
        <AtomProvider>
          <SheetHost>
            <Router />
            <ConnectPrompts />
          </SheetHost>
        </AtomProvider>
      </ErrorBoundary>
      <ToastHost />
    </NavigationContainer>
  );
}
