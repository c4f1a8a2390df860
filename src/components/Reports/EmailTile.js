import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {Badge} from '~/common/Badge/Badge';
import {Button} from '~/common/Button/Button';
import {Heading, Text} from '~/common/Text/Text';
import {Tile} from '~/common/Tile/Tile';
import {useChild} from '~/hooks/useChild';
import {useCommand} from '~/hooks/useCommand';
import {t} from '~/localization';
import {sendReport} from '~/store/reports/reportsActions';
import {selectIsOffline} from '~/store/sync/syncSelectors';
import {tones} from '~/theme';

import {describeEmail} from './emailText';
import {styles} from './styles';

const BADGES = {
  pending: {icon: Clock, tone: tones.amber},
  sent: {icon: Check, tone: tones.green},
  failed: {icon: CircleAlert, tone: tones.red},
};

const getStatusLabel = ({status, sentCount}) =>
  status === 'failed' && sentCount > 0
    ? t('reports.email.partlySent')
    : t(`reports.email.statuses.${status}`);

/** The state of the email for `date`, or before the first send its recipients. */
export const EmailTile = ({date, reportSend, onEditRecipients}) => {
  const child = useChild();
  const isOffline = useSelector(selectIsOffline);
  const [queueReport, isQueueing] = useCommand(sendReport);
  const hasRecipients = child.reportRecipients.length > 0;
  const hasFailed = reportSend?.status === 'failed';

  return (
    <Tile style={styles.emailTile}>
      <View aria-live="polite" style={styles.row}>
        <Heading style={styles.fill}>{t('reports.email.title')}</Heading>
        {reportSend && (
          <Badge
            label={getStatusLabel(reportSend)}
            {...BADGES[reportSend.status]}
          />
        )}
      </View>
      <Text variant="caption">
        {describeEmail({reportSend, child, isOffline})}
      </Text>
      {(!reportSend || hasFailed) && (
        <View style={styles.emailActions}>
          {hasFailed && hasRecipients && (
            <Button
              icon={RotateCw}
              label={t('common.retry')}
              isLoading={isQueueing}
              style={styles.grow}
              onPress={() =>
                queueReport({childId: child.id, date, id: reportSend.id})
              }
            />
          )}
          <Button
            label={t(
              hasRecipients
                ? 'reports.email.editRecipients'
                : 'reports.email.addRecipients',
            )}
            style={styles.grow}
            onPress={onEditRecipients}
          />
        </View>
      )}
    </Tile>
  );
};
