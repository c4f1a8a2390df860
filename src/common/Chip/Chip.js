import {StyleSheet} from 'react-native';

import {Text} from '~/common/Text/Text';
import {Touchable} from '~/common/Touchable/Touchable';
import {colors, radii, sizes, spacing} from '~/theme';

/** A pill. With `role` radio or checkbox it announces `isSelected`. */
export const Chip = ({
  label,
  icon: Icon,
  isSelected = false,
  role = 'button',
  style,
  ...props
}) => {
  const color = isSelected ? colors.textInverse : colors.textPrimary;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...props}>
      {Icon && <Icon size={16} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.textPrimary,
    backgroundColor: colors.textPrimary,
  },
  label: {flexShrink: 1},
});
