import { useTheme } from '@react-navigation/native';
import { darkTagColors, lightTagColors, type TagColors } from './tagColors';

export function useTagColors(): TagColors {
  return useTheme().dark ? darkTagColors : lightTagColors;
}
