import {colord, extend} from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import {colors} from '~/theme';

extend([a11yPlugin]);

/** WCAG's minimum for text. */
export const MIN_CONTRAST_RATIO = 4.5;

export const BACKGROUND_PRESETS = {
  white: colors.surface,
  cream: '#FFF6E0',
  yellow: '#FFE88A',
  orange: '#FFD2A8',
  pink: '#FFD3DE',
  purple: '#E2D4FA',
  blue: '#CDE3FF',
  teal: '#C2EEE9',
  green: '#D2EFC4',
  gray: '#E3E5E9',
  navy: colors.textPrimary,
  black: '#000000',
};

export const TEXT_PRESETS = {
  navy: colors.textPrimary,
  black: '#000000',
  white: colors.surface,
  red: '#C21F1F',
  blue: '#1F5FBF',
  green: '#14693F',
};

/** Returns typed `text` as #RRGGBB, or null. Case, spaces and a missing # do not matter. */
export const parseHexColor = text => {
  const match = /^#?([0-9A-F]{6})$/.exec(text.replace(/\s/g, '').toUpperCase());
  return match && `#${match[1]}`;
};

/** Returns the WCAG ratio, rounded down to one decimal so that a failing pair never reads as the minimum. */
export const getContrastRatio = (firstColor, secondColor) =>
  Math.floor(colord(firstColor).contrast(secondColor) * 10) / 10;

/** Returns a text color that reaches MIN_CONTRAST_RATIO on `bgColor`. Black or white always does. */
export const getReadableTextColor = bgColor =>
  [TEXT_PRESETS.navy, TEXT_PRESETS.white].find(
    color => getContrastRatio(color, bgColor) >= MIN_CONTRAST_RATIO,
  ) ?? TEXT_PRESETS.black;
