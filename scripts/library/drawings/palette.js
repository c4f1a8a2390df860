const createTones = (main, dark, light) => ({main, dark, light});

// The `main` tones are the colors that color lessons name, so each is a
// prototypical example of its color word.
const COLORS = {
  red: createTones('#E52521', '#B3160F', '#F4706A'),
  blue: createTones('#1E6FE0', '#124FAB', '#74ABF5'),
  yellow: createTones('#FFDD1A', '#E0B800', '#FFF08C'),
  green: createTones('#27A844', '#187A2F', '#76D189'),
  orange: createTones('#FF8614', '#D96700', '#FFB56B'),
  purple: createTones('#8534C4', '#5F1F94', '#B582E0'),
  pink: createTones('#FF8FC2', '#E566A2', '#FFC4DF'),
  brown: createTones('#85502A', '#5E3519', '#AD7A52'),
  black: createTones('#1C1C1E', '#000000', '#4D4D52'),
  white: createTones('#FFFFFF', '#B4BAC2', '#F0F2F5'),
  gray: createTones('#92969C', '#6A6E74', '#BEC1C6'),
};

const MATERIALS = {
  oak: createTones('#D9A05F', '#B0763A', '#EFC58E'),
  walnut: createTones('#A0663F', '#764629', '#C48D63'),
  steel: createTones('#B9C6CE', '#7F929E', '#E1E9ED'),
  enamel: createTones('#F4F7F9', '#9FB0BA', '#FFFFFF'),
  teal: createTones('#26B0A6', '#14857D', '#8ADAD3'),
  coral: createTones('#F2695C', '#C9463B', '#FBAFA6'),
  sky: createTones('#4FAEF0', '#2683C7', '#BFE4FB'),
  lilac: createTones('#A784DE', '#7B58B8', '#D6C4F3'),
};

module.exports = {
  COLORS,
  INK: '#24324A',
  SLATE: '#4A5A66',
  TONES: {...COLORS, ...MATERIALS},
  WHITE: '#FFFFFF',
};
