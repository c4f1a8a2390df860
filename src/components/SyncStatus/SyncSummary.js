import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {Button} from '~/common/Button/Button';
import {IconCircle} from '~/common/IconCircle/IconCircle';
import {Heading, Text} from '~/common/Text/Text';
import {Tile} from '~/common/Tile/Tile';
import {useCommand} from '~/hooks/useCommand';
import {t} from '~/localization';
import {
  selectOutboxEntryCount,
  selectPullProgress,
  selectSyncErrors,
  selectSyncFailureReason,
  selectSyncStatus,
} from '~/store/sync/syncSelectors';
import {syncNow} from '~/store/sync/syncSlice';
import {colors} from '~/theme';
import {showErrorToast} from '~/utils/toast';

import {PullProgress} from './PullProgress';
import {styles} from './styles';
import {useSyncStatus} from './useSyncStatus';

const showSyncError = () => showErrorToast(t('sync.syncFailed'));

const selectSummaryKey = state => {
  const status = selectSyncStatus(state);
  const hasOnlyFailedUploads =
    status === 'problems' && selectSyncErrors(state).length === 0;
  return (
    selectSyncFailureReason(state) ??
    (hasOnlyFailedUploads ? 'failed_uploads' : status)
  );
};

export const SyncSummary = () => {
  const {icon, tone} = useSyncStatus();
  const summaryKey = useSelector(selectSummaryKey);
  const outboxEntryCount = useSelector(selectOutboxEntryCount);
  const progress = useSelector(selectPullProgress);
  const [runSync, isSyncing] = useCommand(syncNow, showSyncError);
  return (
    <Tile>
      <View style={styles.row}>
        <IconCircle icon={icon} tone={tone} size={48} />
        <View style={styles.rowText} aria-live="polite">
          <Heading>{t(`sync.summaries.${summaryKey}.title`)}</Heading>
          <Text color={colors.textSecondary}>
            {t(`sync.summaries.${summaryKey}.message`)}
          </Text>
          {outboxEntryCount > 0 && (
            <Text variant="strong">
              {t('sync.waitingChanges', {count: outboxEntryCount})}
            </Text>
          )}
        </View>
      </View>
      {progress && <PullProgress progress={progress} />}
      <Button
        icon={RefreshCw}
        label={t('sync.syncNow')}
        isLoading={isSyncing}
        onPress={() => runSync()}
      />
    </Tile>
  );
};
