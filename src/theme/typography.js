export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semibold: 'Poppins-SemiBold',
  /** For letters and words that the child reads. */
  reading: 'Andika',
};

export const MAX_FONT_SCALE = 1.5;

const createTextStyle = (fontFamily, fontSize, lineHeight) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const typography = {
  title: createTextStyle(fonts.semibold, 28, 36),
  subtitle: createTextStyle(fonts.semibold, 22, 30),
  heading: createTextStyle(fonts.semibold, 18, 26),
  strong: createTextStyle(fonts.semibold, 15, 22),
  body: createTextStyle(fonts.regular, 15, 22),
  label: createTextStyle(fonts.medium, 14, 20),
  caption: createTextStyle(fonts.regular, 13, 18),
  small: createTextStyle(fonts.medium, 12, 16),
};
