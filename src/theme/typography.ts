/** PostScript names. Each weight is a family of its own, so no style sets `fontWeight`. */
export const fonts = {
  title: 'Baloo2-ExtraBold',
  body: 'Quicksand-SemiBold',
  bodyStrong: 'Quicksand-Bold',
  lesson: 'Andika-Bold',
} as const;

export const textVariants = {
  display: {fontFamily: fonts.title, fontSize: 32, lineHeight: 42},
  title: {fontFamily: fonts.title, fontSize: 26, lineHeight: 34},
  heading: {fontFamily: fonts.title, fontSize: 21, lineHeight: 28},
  label: {fontFamily: fonts.title, fontSize: 17, lineHeight: 23},
  body: {fontFamily: fonts.body, fontSize: 16, lineHeight: 22},
  bodyStrong: {fontFamily: fonts.bodyStrong, fontSize: 16, lineHeight: 22},
  caption: {fontFamily: fonts.body, fontSize: 14, lineHeight: 19},
  captionStrong: {fontFamily: fonts.bodyStrong, fontSize: 14, lineHeight: 19},
  lesson: {fontFamily: fonts.lesson, fontSize: 19, lineHeight: 24},
} as const;
export type TextVariant = keyof typeof textVariants;
