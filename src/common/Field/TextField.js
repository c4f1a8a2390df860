import {useController} from 'react-hook-form';
import {View} from 'react-native';

import {Text} from '~/common/Text/Text';
import {t} from '~/localization';

import {FieldMessage} from './FieldMessage';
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
  return (
    <View style={[styles.field, style]}>
      <Text variant="label">{fullLabel}</Text>
      <Input
        ref={field.ref}
        label={fullLabel}
        value={field.value}
        isInvalid={fieldState.invalid}
        style={inputStyle}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        {...inputProps}
      />
      <FieldMessage error={fieldState.error?.message} hint={hint} />
    </View>
  );
};
