import type { Theme } from '@react-navigation/native';
import { type Colors, darkColors, lightColors } from './colors';
import { fonts } from './typography';

const regular = { fontFamily: fonts.regular, fontWeight: 'normal' } as const;
const semiBold = { fontFamily: fonts.semiBold, fontWeight: 'normal' } as const;

function toNavigationTheme(colors: Colors, dark: boolean): Theme {
  return {
    dark,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.danger,
    },
    fonts: { regular, medium: semiBold, bold: semiBold, heavy: semiBold },
  };
}

export const lightTheme = toNavigationTheme(lightColors, false);
export const darkTheme = toNavigationTheme(darkColors, true);
