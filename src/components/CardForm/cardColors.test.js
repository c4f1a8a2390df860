import {getContrastRatio, getReadableTextColor} from './cardColors';

it.each([
  ['#000000', 21],
  ['#767676', 4.5],
  ['#777777', 4.4],
  ['#FFFFFF', 1],
])('rates %s on white as %s', (textColor, expectedRatio) => {
  expect(getContrastRatio(textColor, '#FFFFFF')).toBe(expectedRatio);
});

it.each([
  ['#FFE88A', '#12203A'],
  ['#12203A', '#FFFFFF'],
  ['#7A7A7A', '#000000'],
])('suggests for the background %s the text %s', (bgColor, expectedColor) => {
  expect(getReadableTextColor(bgColor)).toBe(expectedColor);
});
