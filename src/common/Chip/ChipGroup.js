import {ScrollView, StyleSheet, View} from 'react-native';

import {spacing} from '~/theme';

import {Chip} from './Chip';

/**
 * One choice among `options` ({value, label, icon?}). The chips wrap, or with `isScrollable`
 * stay in one row whose content is padded by `inset`.
 */
export const ChipGroup = ({
  label,
  options,
  value,
  onChange,
  isScrollable = false,
  inset = 0,
}) => {
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.row, !isScrollable && styles.wrapping]}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  return isScrollable ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={{paddingHorizontal: inset}}>
      {group}
    </ScrollView>
  ) : (
    group
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  wrapping: {flexWrap: 'wrap'},
  scroll: {flexGrow: 0, flexShrink: 0},
});
