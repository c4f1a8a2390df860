import Gift from 'lucide-react-native/icons/gift';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {memo} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {Text} from '~/common/Text/Text';
import {Touchable} from '~/common/Touchable/Touchable';
import {useAnnouncement} from '~/hooks/useAnnouncement';
import {t} from '~/localization';
import {getLastReinforcerKey} from '~/store/session/sessionKeys';
import {selectValue} from '~/store/values/valuesSlice';
import {tones} from '~/theme';

import {formatFeedback} from './formatFeedback';
import {styles} from './styles';

const APPEARANCES = {
  due: {icon: Gift, tone: tones.amber},
  under_reinforcing: {icon: TriangleAlert, tone: tones.red},
  over_reinforcing: {icon: Info, tone: tones.blue},
};

const BannerAction = ({childId, onRepeat, onChoose}) => {
  'use memo';

  const reinforcer = useSelector(state =>
    selectValue(state, getLastReinforcerKey(childId)),
  );
  const label = reinforcer
    ? t('session.feedback.repeat', {reinforcer})
    : t('session.feedback.choose');
  return (
    <Touchable
      aria-label={reinforcer ? label : t('session.feedback.chooseLabel')}
      style={styles.bannerAction}
      onPress={() => (reinforcer ? onRepeat(reinforcer) : onChoose())}>
      <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
};

/** Shows `feedback`. While a reinforcer is owed, one tap records the child's last one again. */
export const FeedbackBanner = memo(({feedback, session, ...actionProps}) => {
  'use memo';

  const {icon: Icon, tone} = APPEARANCES[feedback.type];
  const message = formatFeedback(feedback, session.schedule);

  useAnnouncement(message);

  return (
    <View style={[styles.banner, {backgroundColor: tone.tint}]}>
      <Icon size={20} color={tone.text} />
      <Text
        adjustsFontSizeToFit
        variant="label"
        color={tone.text}
        numberOfLines={2}
        maxFontSizeMultiplier={1.25}
        style={styles.bannerText}>
        {message}
      </Text>
      {feedback.type !== 'over_reinforcing' && (
        <BannerAction childId={session.childId} {...actionProps} />
      )}
    </View>
  );
});
