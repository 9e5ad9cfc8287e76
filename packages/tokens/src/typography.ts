export const fontFamilies = {
  display: 'Newsreader_400Regular',
  displayMedium: 'Newsreader_500Medium',
  body: 'Inter_400Regular',
  bodySemiBold: 'Inter_600SemiBold',
  mono: 'DMMono_500Medium',
} as const;

const { display, displayMedium, body, bodySemiBold, mono } = fontFamilies;

export const textVariants = {
  figure: { fontFamily: displayMedium, fontSize: 54, lineHeight: 62 },
  screenTitle: { fontFamily: displayMedium, fontSize: 34, lineHeight: 40 },
  title: { fontFamily: displayMedium, fontSize: 27, lineHeight: 32 },
  heading: { fontFamily: displayMedium, fontSize: 24, lineHeight: 28 },
  subheading: { fontFamily: displayMedium, fontSize: 20, lineHeight: 25 },
  proseLarge: { fontFamily: display, fontSize: 24, lineHeight: 30 },
  prose: { fontFamily: display, fontSize: 18, lineHeight: 22 },
  proseSmall: { fontFamily: display, fontSize: 16, lineHeight: 19 },
  proseTiny: { fontFamily: display, fontSize: 13, lineHeight: 15 },
  keypad: { fontFamily: body, fontSize: 22, lineHeight: 28 },
  body: { fontFamily: body, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: bodySemiBold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: body, fontSize: 13, lineHeight: 18 },
  labelStrong: { fontFamily: bodySemiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: body, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: bodySemiBold, fontSize: 12, lineHeight: 16 },
  code: { fontFamily: mono, fontSize: 27, lineHeight: 34, letterSpacing: 2 },
  overline: {
    fontFamily: mono,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof textVariants;
