import {colors} from '~/theme';

const createVariant = (
  color,
  backgroundColor,
  borderColor = backgroundColor,
) => ({color, backgroundColor, borderColor});

export const BUTTON_VARIANTS = {
  primary: createVariant(colors.textInverse, colors.accent),
  secondary: createVariant(colors.textPrimary, colors.surface, colors.border),
  danger: createVariant(colors.textInverse, colors.danger),
  dangerOutline: createVariant(colors.danger, colors.surface, colors.border),
  link: createVariant(colors.accentText, 'transparent'),
  plain: createVariant(colors.textPrimary, 'transparent'),
  inverse: createVariant(colors.textInverse, 'transparent'),
};
