import clamp from 'lodash/clamp';

const MIN_FONT_SIZE = 10;
/** An upper estimate of the average glyph width, in ems. */
const GLYPH_WIDTH = 0.68;
/** The share of a box that wrapped lines fill. */
const WRAP_EFFICIENCY = 0.75;

const LINE_HEIGHT = 1.3;

/** Returns the font size, up to `maxFontSize`, at which `text` fits `width` and `height` without breaking a word. */
const fitFontSize = (text, {width, height, maxFontSize}) => {
  const longestWordLength = Math.max(
    ...text.split(/\s+/).map(word => word.length),
  );
  const fontSize = Math.min(
    height / LINE_HEIGHT,
    // The added glyph leaves room for a short word of wide letters.
    width / ((longestWordLength + 1) * GLYPH_WIDTH),
    Math.sqrt(
      (width * height * WRAP_EFFICIENCY) /
        (text.length * GLYPH_WIDTH * LINE_HEIGHT),
    ),
  );
  return Math.floor(clamp(fontSize, MIN_FONT_SIZE, maxFontSize));
};

export const getFittedTextStyle = (text, box) => {
  const fontSize = fitFontSize(text, box);
  return {fontSize, lineHeight: fontSize * LINE_HEIGHT};
};
