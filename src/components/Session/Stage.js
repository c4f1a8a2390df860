import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import {memo} from 'react';
import {ScrollView, View} from 'react-native';

import {Button} from '~/common/Button/Button';
import {IconCircle} from '~/common/IconCircle/IconCircle';
import {Stimulus} from '~/common/Stimulus/Stimulus';
import {Heading, Text} from '~/common/Text/Text';
import {useLayout} from '~/hooks/useLayout';
import {t} from '~/localization';
import {colors, tones} from '~/theme';

import {LeftHandedSwitch} from './LeftHandedSwitch';
import {styles} from './styles';

const StageMessage = ({icon, title, message, children}) => (
  <ScrollView
    style={styles.stageMessage}
    contentContainerStyle={styles.stageMessageContent}>
    {useLayout().isTablet && icon && (
      <IconCircle icon={icon} tone={tones.neutral} size={88} />
    )}
    <View>
      <Heading variant="subtitle" style={styles.centered}>
        {title}
      </Heading>
      <Text color={colors.textSecondary} style={styles.centered}>
        {message}
      </Text>
    </View>
    {children}
  </ScrollView>
);

/** The child's part of the screen: the card, or a message while there is none to show. */
export const Stage = memo(({turn, isPaused, isLocked, onSelect, onResume}) => {
  if (!turn) {
    return (
      <StageMessage
        title={t('session.noCardsTitle')}
        message={t('session.noCardsMessage')}
      />
    );
  }
  if (isPaused) {
    return (
      <StageMessage
        icon={Pause}
        title={t('session.pausedTitle')}
        message={t('session.pausedMessage')}>
        <Button
          variant="primary"
          icon={Play}
          label={t('session.resume')}
          style={styles.stageControl}
          onPress={onResume}
        />
        <View style={styles.stageControl}>
          <LeftHandedSwitch />
        </View>
      </StageMessage>
    );
  }
  return (
    <Stimulus
      stimulus={turn.stimulus}
      isDisabled={isLocked}
      style={styles.flexible}
      onSelect={onSelect}
    />
  );
});
