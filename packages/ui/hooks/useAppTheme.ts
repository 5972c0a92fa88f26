import { useSettings } from '@ui/service/settings';
import { fontFiles } from '@ui/theme/fontFiles';
import { darkTheme, lightTheme } from '@ui/theme/navigationTheme';
import { useFonts } from 'expo-font';
import { useColorScheme } from 'react-native';

/** The theme to draw with, or undefined until the fonts and the chosen appearance are known. */
export function useAppTheme() {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const settings = useSettings();
  const systemScheme = useColorScheme();
  const isReady = (fontsLoaded || fontError !== null) && !settings.isPending;
  if (!isReady) return undefined;

  const appearance = settings.data?.appearance ?? 'system';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return scheme === 'dark' ? darkTheme : lightTheme;
}
