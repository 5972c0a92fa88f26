import { darkColors, lightColors } from '@ui/theme/colors';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

const LIGHT = [darkColors.accentEdge, lightColors.accent];
const DARK = [lightColors.accentEdge, darkColors.background];
const RIPPLES = [220, 380, 540, 700];

export function Wallpaper({ isDark }: { isDark: boolean }) {
  const [top, bottom] = isDark ? DARK : LIGHT;
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="wallpaper" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={top} />
          <Stop offset="1" stopColor={bottom} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#wallpaper)" />
      {RIPPLES.map((radius) => (
        <Circle key={radius} cx="10%" cy="100%" r={radius} fill={darkColors.accent} opacity={0.07} />
      ))}
    </Svg>
  );
}
