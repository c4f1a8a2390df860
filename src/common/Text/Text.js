import {Text as NativeText} from 'react-native';

import {colors, MAX_FONT_SCALE, typography} from '~/theme';

/** `variant` is a key of `typography`. Captions default to the secondary color. */
export const Text = ({
  variant = 'body',
  color = variant === 'caption' ? colors.textSecondary : colors.textPrimary,
  style,
  ...props
}) => (
  <NativeText
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    style={[typography[variant], {color}, style]}
    {...props}
  />
);

export const Heading = ({variant = 'heading', ...props}) => (
  <Text role="heading" variant={variant} {...props} />
);
