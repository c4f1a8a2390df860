import {colord} from 'colord';
import Check from 'lucide-react-native/icons/check';
import {useController} from 'react-hook-form';
import {View} from 'react-native';

import {TextField} from '~/common/Field/TextField';
import {Text} from '~/common/Text/Text';
import {Touchable} from '~/common/Touchable/Touchable';
import {t} from '~/localization';
import {colors} from '~/theme';

import {parseHexColor} from './cardColors';
import {styles} from './styles';

const Swatch = ({label, color, isSelected, onPress}) => (
  <Touchable
    role="radio"
    aria-label={label}
    aria-checked={isSelected}
    style={[styles.swatch, isSelected && styles.selectedSwatch]}
    onPress={onPress}>
    <View style={[styles.swatchFill, {backgroundColor: color}]}>
      {isSelected && (
        <Check
          size={18}
          strokeWidth={3}
          color={
            colord(color).isDark() ? colors.textInverse : colors.textPrimary
          }
        />
      )}
    </View>
  </Touchable>
);

/** Swatches for `presets` (colors by name) and a hex input, both for the form field `name`. */
export const ColorField = ({control, name, label, customLabel, presets}) => {
  const {field} = useController({control, name});
  const selectedColor = parseHexColor(field.value);
  return (
    <View style={styles.colorField}>
      <Text variant="strong">{label}</Text>
      <View role="radiogroup" aria-label={label} style={styles.swatches}>
        {Object.entries(presets).map(([colorName, color]) => (
          <Swatch
            key={colorName}
            label={t(`cardForm.colorNames.${colorName}`)}
            color={color}
            isSelected={color === selectedColor}
            onPress={() => field.onChange(color)}
          />
        ))}
      </View>
      <TextField
        control={control}
        name={name}
        label={customLabel}
        placeholder="#RRGGBB"
        autoCapitalize="characters"
        autoCorrect={false}
        inputStyle={styles.hexInput}
      />
    </View>
  );
};
