const palette = {
  white: '#FFFFFF',
  grey50: '#F7F9F9',
  grey100: '#ECF0F0',
  grey200: '#DCE2E2',
  grey300: '#B9C3C3',
  grey400: '#9AA7A8',
  grey500: '#7C898A',
  grey600: '#546062',
  grey700: '#364041',
  grey800: '#242C2D',
  grey850: '#1A2122',
  grey900: '#111718',
  teal100: '#D8EFED',
  teal300: '#52CFC4',
  teal500: '#23968E',
  teal700: '#0B6B6B',
  teal800: '#123A3A',
  teal900: '#053F40',
};

export const lightColors = {
  background: palette.grey50,
  surface: palette.white,
  field: palette.grey100,
  pressed: palette.grey200,
  divider: palette.grey200,
  outline: palette.grey800,
  outlineMuted: palette.grey300,
  text: palette.grey900,
  textMuted: palette.grey600,
  accent: palette.teal700,
  accentEdge: palette.teal900,
  accentSoft: palette.teal100,
  onAccent: palette.white,
  danger: '#B3261E',
  dangerEdge: '#6E1410',
  dangerSoft: '#FBE6E4',
  warning: '#7D5200',
  warningSoft: '#FCF0D2',
  success: '#196B3A',
  successSoft: '#DFF2E5',
  switchTrack: palette.grey500,
  switchThumb: palette.white,
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: palette.grey900,
  surface: palette.grey850,
  field: palette.grey800,
  pressed: palette.grey700,
  divider: palette.grey700,
  outline: palette.grey300,
  outlineMuted: palette.grey600,
  text: palette.grey100,
  textMuted: palette.grey400,
  accent: palette.teal300,
  accentEdge: palette.teal500,
  accentSoft: palette.teal800,
  onAccent: palette.grey900,
  danger: '#FF8F86',
  dangerEdge: '#C2564D',
  dangerSoft: '#40201D',
  warning: '#F2C260',
  warningSoft: '#3A2F14',
  success: '#6FD596',
  successSoft: '#173524',
  switchTrack: palette.grey500,
  switchThumb: palette.white,
};

/** What a banner or a tag says about its subject, as the colours of its text and its ground. */
export const tones = {
  neutral: { ink: 'textMuted', ground: 'field' },
  info: { ink: 'accent', ground: 'accentSoft' },
  success: { ink: 'success', ground: 'successSoft' },
  warning: { ink: 'warning', ground: 'warningSoft' },
  danger: { ink: 'danger', ground: 'dangerSoft' },
} as const satisfies Record<string, { ink: ColorName; ground: ColorName }>;

export type Tone = keyof typeof tones;
