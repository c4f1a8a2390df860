import CircleCheck from 'lucide-react-native/icons/circle-check';
import {View} from 'react-native';

import {Text} from '~/common/Text/Text';
import {t} from '~/localization';
import {tones} from '~/theme';

import {styles} from './styles';

/** `progress` is a result of `getTrialProgress`. */
export const TrialProgress = ({progress}) => {
  const {trialCount, requiredCount, isComplete} = progress;
  if (isComplete) {
    return (
      <View style={styles.completeProgress}>
        <CircleCheck size={16} color={tones.green.text} />
        <Text variant="caption" color={tones.green.text}>
          {t('session.allComplete')}
        </Text>
      </View>
    );
  }
  return (
    <Text variant="caption">
      {trialCount < requiredCount
        ? t('session.cardProgress', {trialCount, count: requiredCount})
        : t('session.cardComplete')}
    </Text>
  );
};
