import Timer from 'lucide-react-native/icons/timer';
import {View} from 'react-native';

import {Text} from '~/common/Text/Text';
import {useCountdown} from '~/hooks/useCountdown';
import {useLayout} from '~/hooks/useLayout';
import {useNow} from '~/hooks/useNow';
import {t} from '~/localization';
import {formatStopwatch} from '~/localization/formatStopwatch';
import {getElapsedSec} from '~/services/sessionTime';
import {colors} from '~/theme';

import {styles} from './styles';

const Confirmation = ({badge: {label, icon: Icon, tone}}) => {
  'use memo';
  return (
    <View
      role="status"
      style={[styles.confirmation, {backgroundColor: tone.tint}]}>
      <Icon size={16} color={tone.text} strokeWidth={2.5} />
      <Text
        adjustsFontSizeToFit
        variant="small"
        color={tone.text}
        numberOfLines={1}
        style={styles.shrinkable}>
        {label}
      </Text>
    </View>
  );
};

/** The session's clock and trial count. The latest `confirmation` covers them until its deadline. */
export const SessionStatus = ({session, trialCount, confirmation}) => {
  'use memo';

  const {isTablet} = useLayout();
  const elapsedSec = getElapsedSec(session, useNow());
  const isConfirming = useCountdown(confirmation?.deadlineMs ?? 0) > 0;
  return (
    <View style={styles.status}>
      {isTablet && <Timer size={18} color={colors.textSecondary} />}
      <Text
        variant="caption"
        numberOfLines={2}
        maxFontSizeMultiplier={1.25}
        style={styles.shrinkable}>
        {t('session.clock', {
          time: formatStopwatch(elapsedSec),
          trials: t('teaching.trialCount', {count: trialCount}),
        })}
      </Text>
      {isConfirming && (
        <View style={styles.confirmationCover}>
          <Confirmation badge={confirmation.badge} />
        </View>
      )}
    </View>
  );
};
