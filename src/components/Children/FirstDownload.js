import CloudDownload from 'lucide-react-native/icons/cloud-download';
import {ActivityIndicator, View} from 'react-native';
import {useSelector} from 'react-redux';

import {EmptyState} from '~/common/EmptyState/EmptyState';
import {PullProgress} from '~/components/SyncStatus/PullProgress';
import {t} from '~/localization';
import {selectPullProgress} from '~/store/sync/syncSelectors';
import {tones} from '~/theme';

import {styles} from './styles';

export const FirstDownload = () => {
  const progress = useSelector(selectPullProgress);
  return (
    <EmptyState
      icon={CloudDownload}
      tone={tones.blue}
      title={t('sync.download.title')}
      message={t('sync.download.message')}>
      <View style={styles.downloadProgress}>
        {progress ? (
          <PullProgress progress={progress} />
        ) : (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={tones.blue.fill}
          />
        )}
      </View>
    </EmptyState>
  );
};
