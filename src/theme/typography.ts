/** A weight is selected by its family, because Android ignores `fontWeight` on a custom font. */
export const fontFamilies = {
  display: "Syne_700Bold",
  regular: "IBMPlexSans_400Regular",
  medium: "IBMPlexSans_500Medium",
  semibold: "IBMPlexSans_600SemiBold",
} as const;

const { display, regular, medium, semibold } = fontFamilies;

export const textVariants = {
  display: { fontFamily: display, fontSize: 30, lineHeight: 36, letterSpacing: -0.4 },
  wordmark: { fontFamily: display, fontSize: 20, lineHeight: 24 },
  figure: { fontFamily: semibold, fontSize: 44, lineHeight: 52 },
  title: { fontFamily: semibold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: semibold, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: medium, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: regular, fontSize: 16 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  control: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  action: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: medium, fontSize: 11, lineHeight: 14 },
} as const;

export type TextVariant = keyof typeof textVariants;

export const MAX_FONT_SCALE = 2;

/** Text that is large already, or whose width is fixed, scales less. */
export const fontScaleLimits: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  figure: 1.3,
  title: 1.5,
  tab: 1.2,
};

export const MAX_HEADER_FONT_SCALE = 1.3;

/** Above this scale, dense layouts give way to roomier ones. */
export const LARGE_FONT_SCALE = 1.3;
