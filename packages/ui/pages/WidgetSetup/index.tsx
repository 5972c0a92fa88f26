import type { Services } from '@core/services/createServices';
import { ThemeProvider } from '@react-navigation/native';
import { useAppTheme } from '@ui/hooks/useAppTheme';
import { Providers } from '@ui/Providers';
import { StatusBar } from 'expo-status-bar';
import { ChartChooser, type ChooserProps } from './ChartChooser';

/** Makes the screen that Android opens when a widget is added or reconfigured. It is a root of its own, beside the app. */
export function createWidgetSetup(services: Services) {
  return (props: ChooserProps) => (
    <Providers services={services}>
      <WidgetSetup {...props} />
    </Providers>
  );
}

function WidgetSetup(props: ChooserProps) {
  const theme = useAppTheme();
  if (!theme) return null;
  return (
    <ThemeProvider value={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <ChartChooser {...props} />
    </ThemeProvider>
  );
}
