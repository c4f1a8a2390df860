import Mail from 'lucide-react-native/icons/mail';
import {useState} from 'react';

import {Button} from '~/common/Button/Button';
import {ConfirmDialog} from '~/common/Overlay/ConfirmDialog';
import {useChild} from '~/hooks/useChild';
import {useCommand} from '~/hooks/useCommand';
import {useLayout} from '~/hooks/useLayout';
import {t} from '~/localization';
import {sendReport} from '~/store/reports/reportsActions';

import {RecipientsDialog} from './RecipientsDialog';
import {styles} from './styles';

/** Queues the email for `date`. It first asks for recipients if there are none, and before sending a second copy. */
export const EmailButton = ({date, reportSend, disabled}) => {
  const {isTablet} = useLayout();
  const child = useChild();
  const [queueReport] = useCommand(sendReport);
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);
  const queueEmail = () => queueReport({childId: child.id, date});

  const requestEmail = () => {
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
        icon={isTablet ? Mail : undefined}
        label={t('reports.email.send')}
        disabled={disabled}
        style={!isTablet && styles.grow}
        onPress={requestEmail}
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
