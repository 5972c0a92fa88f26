import { useTheme } from '@react-navigation/native';
import { type Colors, darkColors, lightColors } from './colors';

export function useColors(): Colors {
  return useTheme().dark ? darkColors : lightColors;
}
