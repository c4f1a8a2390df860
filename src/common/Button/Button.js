import {ActivityIndicator, StyleSheet} from 'react-native';

import {Text} from '~/common/Text/Text';
import {Touchable} from '~/common/Touchable/Touchable';
import {radii, sizes, spacing} from '~/theme';

import {BUTTON_VARIANTS} from './variants';

/** `variant` is a key of BUTTON_VARIANTS and `icon` a Lucide component. */
export const Button = ({
  label,
  icon: Icon,
  variant = 'secondary',
  isLoading = false,
  disabled = false,
  style,
  ...props
}) => {
  'use memo';

  const {color, ...variantStyle} = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, variantStyle, style]}
      {...props}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        Icon && <Icon size={20} color={color} />
      )}
      <Text variant="strong" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  label: {flexShrink: 1, textAlign: 'center'},
});
