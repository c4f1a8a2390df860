import Check from 'lucide-react-native/icons/check';
import Gift from 'lucide-react-native/icons/gift';
import Hand from 'lucide-react-native/icons/hand';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {useEffect} from 'react';
import {View} from 'react-native';

import {Button} from '~/common/Button/Button';
import {IconCircle} from '~/common/IconCircle/IconCircle';
import {Dialog} from '~/common/Overlay/Dialog';
import {Text} from '~/common/Text/Text';
import {useCommand} from '~/hooks/useCommand';
import {t} from '~/localization';
import {HAS_SEEN_TRIAL_GUIDE_KEY} from '~/store/session/sessionKeys';
import {saveValue} from '~/store/values/valuesSlice';
import {tones} from '~/theme';

import {styles} from './styles';

const STEPS = [
  {name: 'ask', icon: MessageCircle, tone: tones.blue},
  {name: 'prompt', icon: Hand, tone: tones.purple},
  {name: 'score', icon: Check, tone: tones.green},
  {name: 'reinforce', icon: Gift, tone: tones.amber},
];

/** "How a trial works". Once shown, it no longer precedes a session. */
export const TrialGuide = ({confirmLabel, onConfirm, onClose}) => {
  const [runSaveValue] = useCommand(saveValue);

  useEffect(() => {
    runSaveValue({key: HAS_SEEN_TRIAL_GUIDE_KEY, value: true});
  }, [runSaveValue]);

  return (
    <Dialog
      title={t('sessionSetup.guide.title')}
      maxWidth={520}
      footer={
        <Button
          variant="primary"
          label={confirmLabel}
          style={styles.flexible}
          onPress={onConfirm}
        />
      }
      onClose={onClose}>
      {STEPS.map(({name, icon, tone}) => (
        <View key={name} accessible style={styles.guideStep}>
          <IconCircle icon={icon} tone={tone} size={48} />
          <View style={styles.flexible}>
            <Text variant="strong">
              {t(`sessionSetup.guide.steps.${name}.title`)}
            </Text>
            <Text variant="caption">
              {t(`sessionSetup.guide.steps.${name}.message`)}
            </Text>
          </View>
        </View>
      ))}
    </Dialog>
  );
};
