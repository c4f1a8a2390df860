import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {View} from 'react-native';

import {Chip} from '~/common/Chip/Chip';
import {FieldMessage} from '~/common/Field/FieldMessage';
import {Input} from '~/common/Field/Input';
import {Text} from '~/common/Text/Text';
import {useQuickFillItems} from '~/components/QuickFill/useQuickFillItems';
import {t} from '~/localization';

import {styles} from './styles';

/** The form field named `list`: one of that list's chips, or free text. A second tap clears a chip. */
export const QuickFillField = ({control, list}) => {
  const {field, fieldState} = useController({control, name: list});
  const items = useQuickFillItems(list);
  const [isTyping, setIsTyping] = useState(false);
  const label = t(`quickFill.lists.${list}`);
  const term = t(`abc.terms.${list}`, {defaultValue: ''});
  const selectedItem = isTyping
    ? undefined
    : items.find(item => item.text === field.value);
  const isFreeText = isTyping || (field.value !== '' && !selectedItem);

  const selectText = (text, isTyped = false) => {
    setIsTyping(isTyped);
    field.onChange(text);
  };

  return (
    <View style={styles.field}>
      <View style={styles.fieldTitle}>
        <Text variant="strong">{label}</Text>
        {term !== '' && <Text variant="caption">{term}</Text>}
      </View>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {items.map(item => (
          <Chip
            key={item.id}
            role="radio"
            label={item.text}
            isSelected={item === selectedItem}
            onPress={() => selectText(item === selectedItem ? '' : item.text)}
          />
        ))}
        <Chip
          role="radio"
          icon={Plus}
          label={t('abc.other')}
          isSelected={isFreeText}
          onPress={() => selectText(isFreeText ? field.value : '', true)}
        />
      </View>
      {isFreeText && (
        <Input
          ref={field.ref}
          label={t('abc.otherLabel', {label})}
          placeholder={t('abc.placeholder')}
          value={field.value}
          isInvalid={fieldState.invalid}
          autoFocus={isTyping}
          enterKeyHint="done"
          onChangeText={text => selectText(text, true)}
        />
      )}
      <FieldMessage error={fieldState.error?.message} />
    </View>
  );
};
