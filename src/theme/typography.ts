/** PostScript names. Each weight is a family of its own, so no style sets `fontWeight`. */
export const fonts = {
  title: 'Baloo2-ExtraBold',
  body: 'Quicksand-SemiBold',
  bodyStrong: 'Quicksand-Bold',
  lesson: 'Andika-Bold',
} as const;

/** Each font's ascent plus descent, as a multiple of the font size. */
export const naturalLineHeightRatios: Record<string, number> = {
  [fonts.title]: 1.6,
  [fonts.body]: 1.25,
  [fonts.bodyStrong]: 1.25,
  [fonts.lesson]: 1.61,
};

export const textVariants = {
  display: {fontFamily: fonts.title, fontSize: 34, lineHeight: 44},
  title: {fontFamily: fonts.title, fontSize: 28, lineHeight: 36},
  heading: {fontFamily: fonts.title, fontSize: 22, lineHeight: 29},
  label: {fontFamily: fonts.title, fontSize: 18, lineHeight: 24},
  body: {fontFamily: fonts.body, fontSize: 16, lineHeight: 22},
  bodyStrong: {fontFamily: fonts.bodyStrong, fontSize: 16, lineHeight: 22},
  caption: {fontFamily: fonts.body, fontSize: 14, lineHeight: 19},
  captionStrong: {fontFamily: fonts.bodyStrong, fontSize: 14, lineHeight: 19},
  lesson: {fontFamily: fonts.lesson, fontSize: 19, lineHeight: 24},
} as const;
export type TextVariant = keyof typeof textVariants;
