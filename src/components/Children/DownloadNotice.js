import CloudOff from 'lucide-react-native/icons/cloud-off';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {Notice} from '~/common/Notice/Notice';
import {Tile} from '~/common/Tile/Tile';
import {PullProgress} from '~/components/SyncStatus/PullProgress';
import {useLayout} from '~/hooks/useLayout';
import {t} from '~/localization';
import {
  selectPullProgress,
  selectSyncFailureReason,
} from '~/store/sync/syncSelectors';

import {styles} from './styles';

/** Says that the first download is still running or was interrupted. */
export const DownloadNotice = () => {
  const {gutter} = useLayout();
  const progress = useSelector(selectPullProgress);
  const failureReason = useSelector(selectSyncFailureReason);
  if (!progress && !failureReason) {
    return null;
  }
  return (
    <View style={[styles.downloadNotice, {paddingHorizontal: gutter}]}>
      {progress ? (
        <Tile title={t('sync.download.title')}>
          <PullProgress progress={progress} />
        </Tile>
      ) : (
        <Notice icon={CloudOff} message={t('sync.download.interrupted')} />
      )}
    </View>
  );
};
