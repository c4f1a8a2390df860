import {View} from 'react-native';

import {ProgressBar} from '~/common/ProgressBar/ProgressBar';
import {Text} from '~/common/Text/Text';
import {t} from '~/localization';
import {tones} from '~/theme';

import {styles} from './styles';

export const PullProgress = ({progress: {receivedCount, totalCount}}) => {
  const percent = Math.floor((100 * receivedCount) / totalCount);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('sync.download.title')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}>
      <ProgressBar value={percent} max={100} tone={tones.blue} />
      <Text variant="caption">{t('sync.download.percent', {percent})}</Text>
    </View>
  );
};
