import {StyleSheet} from 'react-native';

import {Touchable} from '~/common/Touchable/Touchable';
import {radii, sizes} from '~/theme';

import {BUTTON_VARIANTS} from './variants';

/** A button that shows only `icon`. Screen readers announce `label`. */
export const IconButton = ({
  label,
  icon: Icon,
  variant = 'plain',
  style,
  ...props
}) => {
  'use memo';

  const {color, ...variantStyle} = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, variantStyle, style]}
      {...props}>
      <Icon size={22} color={color} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
  },
});
