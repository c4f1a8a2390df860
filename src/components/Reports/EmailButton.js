import Mail from 'lucide-react-native/icons/mail';
import {useState} from 'react';

import {Button} from '~/common/Button/Button';
import {ConfirmDialog} from '~/common/Overlay/ConfirmDialog';
import {Text} from '~/common/Text/Text';
import {useChild} from '~/hooks/useChild';
import {useCommand} from '~/hooks/useCommand';
import {useLayout} from '~/hooks/useLayout';
import {t} from '~/localization';
import {formatLocalDate} from '~/localization/formatDate';
import {sendReport} from '~/store/reports/reportsActions';
import {showToast} from '~/utils/toast';

import {RecipientsDialog} from './RecipientsDialog';
import {styles} from './styles';

/** Queues the email for `date`. It first asks for confirmation, or for recipients if there are none. */
export const EmailButton = ({date, reportSend, disabled}) => {
  const {isTablet} = useLayout();
  const child = useChild();
  const [queueReport] = useCommand(sendReport);
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);
  const queueEmail = () => queueReport({childId: child.id, date});
  const textValues = {name: child.firstName, date: formatLocalDate(date)};

  const requestEmail = () => {
    if (child.reportRecipients.length === 0) {
      setDialog('recipients');
    } else if (reportSend?.status === 'pending' && !reportSend.isLocal) {
      // The request reuses the pending id, so it sends nothing new unless the server has lost the report.
      queueEmail();
      showToast(t('reports.email.alreadySending'));
    } else if (reportSend?.sentCount > 0) {
      setDialog('resend');
    } else {
      setDialog('send');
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
        <RecipientsDialog
          message={t('reports.email.recipientsMessage', textValues)}
          onSend={queueEmail}
          onClose={closeDialog}
        />
      )}
      {(dialog === 'send' || dialog === 'resend') && (
        <ConfirmDialog
          title={t(`reports.email.confirmations.${dialog}.title`, textValues)}
          message={t(
            `reports.email.confirmations.${dialog}.message`,
            textValues,
          )}
          confirmLabel={t(`reports.email.confirmations.${dialog}.confirm`)}
          onConfirm={() => {
            closeDialog();
            queueEmail();
          }}
          onCancel={closeDialog}>
          <Text variant="strong">{child.reportRecipients.join('\n')}</Text>
        </ConfirmDialog>
      )}
    </>
  );
};
