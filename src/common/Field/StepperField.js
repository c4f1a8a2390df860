import clamp from 'lodash/clamp';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useController} from 'react-hook-form';
import {View} from 'react-native';

import {IconButton} from '~/common/Button/IconButton';
import {Text} from '~/common/Text/Text';
import {t} from '~/localization';

import {FieldMessage} from './FieldMessage';
import {Input} from './Input';
import {styles} from './styles';

/** A whole number in `range` ({min, max, step}) that is typed or stepped. Validate it with `createIntegerSchema`. */
export const StepperField = ({control, name, label, hint, range}) => {
  const {field, fieldState} = useController({control, name});
  const {min, max, step} = range;
  const number = Number.parseInt(field.value, 10) || 0;
  const changeBy = amount => field.onChange(clamp(number + amount, min, max));

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <Text variant="label" style={styles.rowText}>
          {label}
        </Text>
        <View style={styles.stepper}>
          <IconButton
            variant="secondary"
            icon={Minus}
            label={t('common.decrease', {label})}
            disabled={number <= min}
            onPress={() => changeBy(-step)}
          />
          <Input
            ref={field.ref}
            label={label}
            inputMode="numeric"
            selectTextOnFocus
            value={String(field.value)}
            isInvalid={fieldState.invalid}
            style={styles.stepperInput}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
          />
          <IconButton
            variant="secondary"
            icon={Plus}
            label={t('common.increase', {label})}
            disabled={number >= max}
            onPress={() => changeBy(step)}
          />
        </View>
      </View>
      <FieldMessage error={fieldState.error?.message} hint={hint} />
    </View>
  );
};
