import { RobotoMono_400Regular } from '@expo-google-fonts/roboto-mono/400Regular';
import { Sora_400Regular } from '@expo-google-fonts/sora/400Regular';
import { Sora_600SemiBold } from '@expo-google-fonts/sora/600SemiBold';
import { fonts } from './typography';

export const fontFiles = {
  [fonts.regular]: Sora_400Regular,
  [fonts.semiBold]: Sora_600SemiBold,
  [fonts.mono]: RobotoMono_400Regular,
};
