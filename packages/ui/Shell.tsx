import { NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { Provider as AtomProvider } from 'jotai';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { ErrorBoundary } from './components/ErrorBoundary';
import { SheetHost } from './components/Sheet/SheetHost';
import { ToastHost } from './components/Toast';
import { ConnectPrompts } from './modules/ConnectPrompts';
import { Router } from './router/Router';
import { useRefreshChartsOnOpening } from './service/charts';
import { useSettings } from './service/settings';
import { fontFiles } from './theme/fontFiles';
import { darkTheme, lightTheme } from './theme/navigationTheme';

/** Holds the splash screen until the fonts and the chosen appearance are known, then shows the screens. */
export function Shell() {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const settings = useSettings();
  const systemScheme = useColorScheme();
  const isReady = (fontsLoaded || fontError !== null) && !settings.isPending;
  const appearance = settings.data?.appearance ?? 'system';
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';

  useRefreshChartsOnOpening();
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <NavigationContainer theme={isDark ? darkTheme : lightTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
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
