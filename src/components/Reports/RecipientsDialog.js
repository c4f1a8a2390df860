import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

import {Button} from '~/common/Button/Button';
import {Dialog} from '~/common/Overlay/Dialog';
import {useDiscardGuard} from '~/common/Overlay/useDiscardGuard';
import {RecipientsField} from '~/common/RecipientsField/RecipientsField';
import {recipientsSchema} from '~/common/RecipientsField/recipientsSchema';
import {Text} from '~/common/Text/Text';
import {useChild} from '~/hooks/useChild';
import {useCommand} from '~/hooks/useCommand';
import {t} from '~/localization';
import {saveChild} from '~/store/children/childrenActions';
import {colors} from '~/theme';

import {styles} from './styles';

const editResolver = zodResolver(
  z.object({reportRecipients: recipientsSchema}),
);
const sendResolver = zodResolver(
  z.object({
    reportRecipients: recipientsSchema.refine(
      addresses => addresses.length > 0,
      t('reports.email.recipientsRequired'),
    ),
  }),
);

/** Edits the child's recipients. With `onSend` it requires at least one, and calls it after saving. */
export const RecipientsDialog = ({message, onSend, onClose}) => {
  const child = useChild();
  const [storeChild] = useCommand(saveChild);

  const {control, formState, handleSubmit} = useForm({
    resolver: onSend ? sendResolver : editResolver,
    defaultValues: {reportRecipients: child.reportRecipients.join('\n')},
  });
  const {isDirty, isSubmitting} = formState;

  const {requestClose, discardDialog} = useDiscardGuard(isDirty, onClose);

  const submitForm = handleSubmit(async values => {
    if ((await storeChild({id: child.id, ...values})).isSuccess) {
      await onSend?.();
      onClose();
    }
  });

  return (
    <Dialog
      title={t('reports.email.recipientsTitle', {name: child.firstName})}
      onClose={requestClose}
      footer={
        <Button
          variant="primary"
          label={t(onSend ? 'reports.email.saveAndSend' : 'common.save')}
          isLoading={isSubmitting}
          style={styles.grow}
          onPress={submitForm}
        />
      }>
      {message && <Text color={colors.textSecondary}>{message}</Text>}
      <RecipientsField autoFocus control={control} name="reportRecipients" />
      {discardDialog}
    </Dialog>
  );
};
