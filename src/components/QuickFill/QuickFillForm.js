import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect} from 'react';
import {useController, useForm} from 'react-hook-form';
import {View} from 'react-native';
import {z} from 'zod';

import {Button} from '~/common/Button/Button';
import {FieldMessage} from '~/common/Field/FieldMessage';
import {Input} from '~/common/Field/Input';
import {createRequiredTextSchema} from '~/common/Field/schemas';
import {Text} from '~/common/Text/Text';
import {t} from '~/localization';
import {findQuickFillItem, MAX_QUICK_FILL_LENGTH} from '~/services/quickFill';

import {styles} from './styles';

const createSchema = takenItems =>
  z.object({
    text: createRequiredTextSchema({
      max: MAX_QUICK_FILL_LENGTH,
      requiredMessage: t('quickFill.textRequired'),
    }).refine(
      text => !findQuickFillItem(takenItems, text),
      t('quickFill.duplicate'),
    ),
  });

/**
 * One line of text with its button. `onSubmit(text)` resolves to {isSuccess}. The text must differ from `takenItems`.
 * `registerDirtyForm` comes from the sheet's `useDirtyForms`.
 */
export const QuickFillForm = ({
  label,
  submitLabel,
  initialText = '',
  takenItems = [],
  autoFocus,
  registerDirtyForm,
  onSubmit,
  children,
}) => {
  const {control, handleSubmit, reset} = useForm({
    resolver: zodResolver(createSchema(takenItems)),
    defaultValues: {text: initialText},
  });
  const {field, fieldState} = useController({control, name: 'text'});
  const {isDirty} = fieldState;

  useEffect(
    () => (isDirty ? registerDirtyForm() : undefined),
    [isDirty, registerDirtyForm],
  );

  const submitForm = handleSubmit(async ({text}) => {
    if ((await onSubmit(text)).isSuccess) {
      reset();
    }
  });

  return (
    <View style={styles.form}>
      <Text variant="label">{label}</Text>
      <View style={styles.formRow}>
        <Input
          ref={field.ref}
          label={label}
          value={field.value}
          isInvalid={fieldState.invalid}
          autoFocus={autoFocus}
          enterKeyHint="done"
          style={styles.input}
          onChangeText={field.onChange}
          onSubmitEditing={submitForm}
        />
        <Button label={submitLabel} onPress={submitForm} />
        {children}
      </View>
      <FieldMessage error={fieldState.error?.message} />
    </View>
  );
};
