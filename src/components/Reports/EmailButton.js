import Mail from 'lucide-react-native/icons/mail';
import {useState} from 'react';

import {Button} from '~/common/Button/Button';
import {ConfirmDialog} from '~/common/Overlay/ConfirmDialog';
import {useChild} from '~/hooks/useChild';
import {useCommand} from '~/hooks/useCommand';
import {t} from '~/localization';
import {sendReport} from '~/store/reports/reportsActions';

import {RecipientsDialog} from './RecipientsDialog';

/** Queues the email for `date`. It first asks for recipients if there are none, and before sending a second copy. */
export const EmailButton = ({date, reportSend, ...buttonProps}) => {
  const child = useChild();
  const [queueReport, isQueueing] = useCommand(sendReport);
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);
  const queueEmail = () => queueReport({childId: child.id, date});

  const handlePress = () => {
    if (child.reportRecipients.length === 0) {
      setDialog('recipients');
    } else if (reportSend?.status !== 'pending' && reportSend?.sentCount > 0) {
      setDialog('resend');
    } else {
      queueEmail();
    }
  };

  return (
    <>
      <Button
        variant="primary"
        icon={Mail}
        label={t('reports.email.send')}
        isLoading={isQueueing}
        onPress={handlePress}
        {...buttonProps}
      />
      {dialog === 'recipients' && (
        <RecipientsDialog onSend={queueEmail} onClose={closeDialog} />
      )}
      {dialog === 'resend' && (
        <ConfirmDialog
          title={t('reports.email.resendTitle')}
          message={t('reports.email.resendMessage')}
          confirmLabel={t('reports.email.resend')}
          onConfirm={() => {
            closeDialog();
            queueEmail();
          }}
          onCancel={closeDialog}
        />
      )}
    </>
  );
};
