import {TextInput} from 'react-native';

import {colors, MAX_FONT_SCALE} from '~/theme';

import {styles} from './styles';

/** A themed TextInput without a visible label. */
export const Input = ({label, isInvalid = false, style, ...props}) => (
  <TextInput
    aria-label={label}
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    placeholderTextColor={colors.textSecondary}
    style={[
      styles.input,
      props.multiline && styles.multilineInput,
      isInvalid && styles.invalidInput,
      style,
    ]}
    {...props}
  />
);
