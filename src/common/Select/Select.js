import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';

import {Dialog} from '~/common/Overlay/Dialog';
import {Text} from '~/common/Text/Text';
import {Touchable} from '~/common/Touchable/Touchable';
import {colors, radii, sizes, spacing} from '~/theme';

const Option = ({option, showsGroup, isSelected, onPress}) => (
  <>
    {showsGroup && (
      <Text variant="small" color={colors.textSecondary} style={styles.group}>
        {option.group}
      </Text>
    )}
    <Touchable
      role="radio"
      aria-label={option.label}
      aria-checked={isSelected}
      style={[styles.option, isSelected && styles.selectedOption]}
      onPress={onPress}>
      <View style={styles.text}>
        <Text variant={isSelected ? 'strong' : 'body'}>{option.label}</Text>
        {option.hint && <Text variant="caption">{option.hint}</Text>}
      </View>
      {isSelected && <Check size={20} color={colors.accentText} />}
    </Touchable>
  </>
);

/** A button that shows the chosen option and opens the list of `options` ({value, label, hint?, group?}). */
export const Select = ({label, options, value, onChange, style}) => {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel =
    options.find(option => option.value === value)?.label ?? label;

  const renderOption = ({item, index}) => (
    <Option
      option={item}
      showsGroup={item.group !== options[index - 1]?.group}
      isSelected={item.value === value}
      onPress={() => {
        setIsOpen(false);
        onChange(item.value);
      }}
    />
  );

  return (
    <>
      <Touchable
        aria-label={`${label}: ${selectedLabel}`}
        style={[styles.button, style]}
        onPress={() => setIsOpen(true)}>
        <Text variant="label" numberOfLines={1} style={styles.text}>
          {selectedLabel}
        </Text>
        <ChevronDown size={18} color={colors.textPrimary} />
      </Touchable>
      {isOpen && (
        <Dialog
          title={label}
          isScrollable={false}
          onClose={() => setIsOpen(false)}>
          <FlatList
            role="radiogroup"
            aria-label={label}
            data={options}
            initialNumToRender={20}
            keyExtractor={option => String(option.value)}
            renderItem={renderOption}
          />
        </Dialog>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  text: {flexGrow: 1, flexShrink: 1},
  group: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  option: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.control,
  },
  selectedOption: {backgroundColor: colors.background},
});
