import { useSettings } from '@ui/service/settings';
import { fontFiles } from '@ui/theme/fontFiles';
import { darkTheme, lightTheme } from '@ui/theme/navigationTheme';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';

/** The theme to draw with, or undefined until the fonts and the chosen appearance are known. */
export function useAppTheme() {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const settings = useSettings();
  const systemScheme = useColorScheme();
  const appearance = settings.data?.appearance ?? 'system';

  // The phone draws the keyboard, pickers and share sheets, and has to be told too.
  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  const isReady = (fontsLoaded || fontError !== null) && !settings.isPending;
  if (!isReady) return undefined;

  const scheme = appearance === 'system' ? systemScheme : appearance;
  return scheme === 'dark' ? darkTheme : lightTheme;
}
