import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useSelector} from 'react-redux';

import {t} from '~/localization';
import {
  selectOutboxEntryCount,
  selectSyncStatus,
} from '~/store/sync/syncSelectors';
import {tones} from '~/theme';

const APPEARANCES = {
  synced: {icon: CloudCheck, tone: tones.green},
  syncing: {icon: RefreshCw, tone: tones.blue},
  offline: {icon: CloudOff, tone: tones.amber},
  problems: {icon: CloudAlert, tone: tones.red},
};

const selectWaitingCount = state =>
  selectSyncStatus(state) === 'offline' ? selectOutboxEntryCount(state) : 0;

/** Returns {status, icon, tone, label, fullLabel, waitingCount}. `waitingCount` is zero unless offline. */
export const useSyncStatus = () => {
  const status = useSelector(selectSyncStatus);
  const waitingCount = useSelector(selectWaitingCount);
  const label = t(`sync.labels.${status}`);
  return {
    ...APPEARANCES[status],
    status,
    label,
    fullLabel:
      waitingCount > 0
        ? t('sync.offlineWithCount', {count: waitingCount})
        : label,
    waitingCount,
  };
};
