import {ScrollView, StyleSheet, View} from 'react-native';

import {spacing} from '~/theme';

import {Chip} from './Chip';

/**
 * One choice among `options` ({value, label, icon?}). The chips wrap, or with `isScrollable`
 * stay in one row whose content is padded by `inset`. With `isJustified` they share the row's width.
 */
export const ChipGroup = ({
  label,
  options,
  value,
  onChange,
  isScrollable = false,
  isJustified = false,
  inset = 0,
}) => {
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.row,
        !isScrollable && styles.wrapping,
        isJustified && styles.justifiedRow,
      ]}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          style={isJustified && styles.justifiedChip}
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
  justifiedRow: {gap: spacing.xs},
  justifiedChip: {flexGrow: 1, paddingHorizontal: spacing.xs},
  scroll: {flexGrow: 0, flexShrink: 0},
});
