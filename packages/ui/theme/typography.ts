export const fonts = {
  regular: 'Sora_400Regular',
  semiBold: 'Sora_600SemiBold',
  // It has no ligatures, which would draw `<>` as one sign and which React Native cannot turn off.
  mono: 'RobotoMono_400Regular',
} as const;

export const textStyles = {
  largeTitle: { fontFamily: fonts.semiBold, fontSize: 26, lineHeight: 34 },
  title: { fontFamily: fonts.semiBold, fontSize: 19, lineHeight: 26 },
  strong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19 },
  mono: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 20 },
};

export type TextVariant = keyof typeof textStyles;
