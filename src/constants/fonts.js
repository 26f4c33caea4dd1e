/** PostScript names. Each file is one weight, so styles never set `fontWeight`. */
export const fonts = {
  regular: 'Manrope-Regular',
  medium: 'Manrope-Medium',
  semiBold: 'Manrope-SemiBold',
  bold: 'Manrope-Bold',
  headingRegular: 'Montserrat-Regular',
  headingSemiBold: 'Montserrat-SemiBold',
  headingBold: 'Montserrat-Bold',
};

const buildTextStyle = (fontFamily, fontSize, lineHeight) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const typography = {
  clock: buildTextStyle(fonts.headingBold, 52, 64),
  clockSeconds: buildTextStyle(fonts.headingBold, 28, 64),
  figure: buildTextStyle(fonts.headingBold, 32, 40),
  title: buildTextStyle(fonts.headingBold, 22, 28),
  barTitle: buildTextStyle(fonts.headingSemiBold, 18, 24),
  section: buildTextStyle(fonts.headingSemiBold, 15, 20),
  body: buildTextStyle(fonts.regular, 15, 21),
  bodyMedium: buildTextStyle(fonts.semiBold, 15, 21),
  bodyStrong: buildTextStyle(fonts.bold, 15, 21),
  field: buildTextStyle(fonts.medium, 16, 22),
  button: buildTextStyle(fonts.bold, 16, 22),
  chip: buildTextStyle(fonts.semiBold, 14, 20),
  caption: buildTextStyle(fonts.regular, 13, 18),
  label: buildTextStyle(fonts.semiBold, 13, 18),
  captionStrong: buildTextStyle(fonts.bold, 13, 18),
  small: buildTextStyle(fonts.semiBold, 12, 16),
  badge: buildTextStyle(fonts.bold, 12, 16),
};

export const MAX_FONT_SCALE = 2;

/** A longer title of a screen or sheet is set smaller, to leave room for the content. */
export const MAX_FULL_SIZE_TITLE_LENGTH = 32;

/** Enough for a 60-character name in a bar or header at 130% text size. */
export const MAX_HEADER_LINE_COUNT = 4;

/** Enough for a 60-character name and its details in a narrow column at 130% text size. */
export const MAX_ROW_LINE_COUNT = 7;
