import {zodResolver} from '@hookform/resolvers/zod';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

import {TextField} from '~/common/Field/TextField';
import {Notice} from '~/common/Notice/Notice';
import {ConfirmDialog} from '~/common/Overlay/ConfirmDialog';
import {useCommand} from '~/hooks/useCommand';
import {t} from '~/localization';
import {deleteAccount} from '~/store/auth/authSlice';
import {tones} from '~/theme';

const word = t('settings.deleteWord');

const confirmationSchema = z.object({
  confirmation: z
    .string()
    .refine(
      text => text.trim().toUpperCase() === word,
      t('settings.deleteWordMissing', {word}),
    ),
});

export const DeleteAccountDialog = ({email, onClose}) => {
  const [hasFailed, setHasFailed] = useState(false);
  const [runDeletion, isDeleting] = useCommand(deleteAccount, () =>
    setHasFailed(true),
  );
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(confirmationSchema),
    defaultValues: {confirmation: ''},
  });

  const confirmDeletion = () => {
    setHasFailed(false);
    return runDeletion();
  };

  return (
    <ConfirmDialog
      isDestructive
      title={t('settings.deleteTitle')}
      message={t('settings.deleteMessage', {email})}
      confirmLabel={t('settings.deleteConfirm')}
      isLoading={isDeleting}
      onConfirm={handleSubmit(confirmDeletion)}
      onCancel={onClose}>
      <TextField
        control={control}
        name="confirmation"
        label={t('settings.deleteConfirmation', {word})}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {hasFailed && (
        <Notice
          isAlert
          icon={CircleAlert}
          tone={tones.red}
          message={t('settings.deleteFailed')}
        />
      )}
    </ConfirmDialog>
  );
};
