export const colors = {
  textPrimary: '#12203A',
  textSecondary: '#5B6679',
  textInverse: '#FFFFFF',
  navigationBackground: '#12203A',
  navigationText: '#B4BFD2',
  background: '#F5F4F1',
  surface: '#FFFFFF',
  border: '#DEDCD6',
  divider: '#ECEAE5',
  controlOff: '#8A93A3',
  scrim: 'rgba(18, 32, 58, 0.55)',
  accent: '#C8431B',
  accentText: '#A93714',
  accentTint: '#FDEBE3',
  correct: '#1A7F4E',
  incorrect: '#B3264E',
  noResponse: '#4F5B70',
  danger: '#B3264E',
};

/** Text colors on their tints, each pair at 4.5:1 or better. `fill` colors bars and charts. */
export const tones = {
  neutral: {text: '#4F5B70', tint: '#ECEDF0', fill: '#D9DAE0'},
  blue: {text: '#1F5FBF', tint: '#E4EEFC', fill: '#4C8BE2'},
  purple: {text: '#6B42B8', tint: '#EFE8FB', fill: '#8F66D6'},
  green: {text: '#14693F', tint: '#E0F3E8', fill: '#26A062'},
  amber: {text: '#7A4B00', tint: '#FFF1CF', fill: '#E3A32B'},
  red: {text: '#A31F45', tint: '#FCE6EC', fill: '#D9486F'},
  accent: {
    text: colors.accentText,
    tint: colors.accentTint,
    fill: colors.accent,
  },
};

export const statusTones = {
  not_started: tones.neutral,
  in_training: tones.blue,
  acquired: tones.purple,
  mastered: tones.green,
};

export const resultTones = {
  correct: tones.green,
  incorrect: tones.red,
  no_response: tones.neutral,
};

export const promptColors = {
  independent: tones.green.fill,
  gestural: tones.blue.fill,
  verbal: tones.purple.text,
  model: tones.amber.fill,
  partial_physical: tones.red.fill,
  full_physical: colors.textPrimary,
};

const DECORATIVE_TONES = [
  tones.accent,
  tones.blue,
  tones.green,
  tones.purple,
  tones.amber,
];

/** Returns a decorative tone that is always the same for `key`. */
export const getDecorativeTone = key => {
  const checksum = [...key].reduce(
    (sum, character) => sum + character.codePointAt(0),
    0,
  );
  return DECORATIVE_TONES[checksum % DECORATIVE_TONES.length];
};
