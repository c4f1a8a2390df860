import {useContext, useEffect, useRef, useState} from 'react';
import {useController} from 'react-hook-form';
import {View} from 'react-native';

import {Text} from '~/common/Text/Text';
import {t} from '~/localization';

import {FieldMessage} from './FieldMessage';
import {FieldScrollContext} from './FieldScrollContext';
import {Input} from './Input';
import {styles} from './styles';

/** A labelled text input for the form field `name`. Other props go to the TextInput. */
export const TextField = ({
  control,
  name,
  label,
  hint,
  isOptional = false,
  style,
  inputStyle,
  ...inputProps
}) => {
  const {field, fieldState} = useController({control, name});
  const fullLabel = isOptional ? t('common.optionalLabel', {label}) : label;
  const scrollToField = useContext(FieldScrollContext);
  const viewRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);

  // A failed submit focuses the first invalid input, and focus alone does not scroll its message into view.
  useEffect(() => {
    if (isFocused && fieldState.invalid) {
      scrollToField?.(viewRef.current, control);
    }
  }, [control, fieldState.invalid, isFocused, scrollToField]);

  const handleBlur = () => {
    setIsFocused(false);
    field.onBlur();
  };

  return (
    <View ref={viewRef} style={[styles.field, style]}>
      <Text variant="label">{fullLabel}</Text>
      <Input
        ref={field.ref}
        label={fullLabel}
        value={field.value}
        isInvalid={fieldState.invalid}
        style={inputStyle}
        onChangeText={field.onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        {...inputProps}
      />
      <FieldMessage error={fieldState.error?.message} hint={hint} />
    </View>
  );
};
