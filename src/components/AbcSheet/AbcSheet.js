import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {View} from 'react-native';

import {Button} from '~/common/Button/Button';
import {ChipField} from '~/common/Field/ChipField';
import {BottomSheet} from '~/common/Overlay/BottomSheet';
import {useDiscardGuard} from '~/common/Overlay/useDiscardGuard';
import {Text} from '~/common/Text/Text';
import {ManageListsButton} from '~/components/QuickFill/ManageListsButton';
import {t} from '~/localization';
import {ABC_LISTS} from '~/services/quickFill';
import {clearToast, showErrorToast} from '~/utils/toast';

import {abcSchema, getAbcFormValues} from './abcSchema';
import {DurationField} from './DurationField';
import {QuickFillField} from './QuickFillField';
import {styles} from './styles';
import {getTimerSec, useDurationTimer} from './useDurationTimer';

const resolver = zodResolver(abcSchema);

const INTENSITY_OPTIONS = [1, 2, 3].map(level => ({
  value: level,
  label: t('abc.intensityOption', {
    level,
    name: t(`teaching.intensities.${level}`),
  }),
}));

/**
 * Records a behavior, or with `initialValues` corrects one. `onSave(values, openedAtMs)` resolves to {isSuccess},
 * and success calls `onClose`. `footerAction` goes beside Save, and `children` inside the sheet, for a dialog above it.
 */
export const AbcSheet = ({
  initialValues,
  footerAction,
  onSave,
  onClose,
  children,
}) => {
  const form = useForm({
    resolver,
    defaultValues: getAbcFormValues(initialValues),
  });
  const {control} = form;
  const {isDirty, isSubmitting} = form.formState;
  const timer = useDurationTimer(form, !initialValues);
  const [openedAtMs] = useState(Date.now);

  // A validation toast must not follow the user out of the sheet.
  const {requestClose, discardDialog} = useDiscardGuard(isDirty, () => {
    clearToast();
    onClose();
  });

  const submitForm = form.handleSubmit(
    async values => {
      clearToast();
      const durationSec =
        timer.startMs === null
          ? values.durationSec
          : getTimerSec(timer.startMs, Date.now());
      if ((await onSave({...values, durationSec}, openedAtMs)).isSuccess) {
        onClose();
      }
    },
    errors => showErrorToast(Object.values(errors)[0].message),
  );

  return (
    <BottomSheet
      title={t('abc.title')}
      headerAction={<ManageListsButton initialList="behavior" />}
      footer={
        <>
          {footerAction}
          <Button
            variant="primary"
            label={t('common.save')}
            isLoading={isSubmitting}
            style={styles.save}
            onPress={submitForm}
          />
        </>
      }
      onClose={requestClose}>
      {ABC_LISTS.map(list => (
        <QuickFillField key={list} control={control} list={list} />
      ))}
      <View style={styles.measures}>
        <View style={styles.field}>
          <Text variant="strong">{t('abc.intensity')}</Text>
          <ChipField
            control={control}
            name="intensity"
            label={t('abc.intensity')}
            options={INTENSITY_OPTIONS}
          />
        </View>
        <DurationField control={control} timer={timer} />
      </View>
      {discardDialog}
      {children}
    </BottomSheet>
  );
};
