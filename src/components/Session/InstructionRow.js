import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {memo, useState} from 'react';
import {View} from 'react-native';

import {InstructionText} from '~/common/Stimulus/InstructionText';
import {Text} from '~/common/Text/Text';
import {Touchable} from '~/common/Touchable/Touchable';
import {useLayout} from '~/hooks/useLayout';
import {t} from '~/localization';
import {colors, tones, typography} from '~/theme';

import {styles} from './styles';

const MAX_LINE_COUNT = 9;
/** The characters of a heading that fit on one line. */
const LINE_LENGTHS = {phone: 24, tablet: 70};

const getInstructionStyle = (sdText, isTablet) => {
  const lineCount = sdText.length / LINE_LENGTHS[isTablet ? 'tablet' : 'phone'];
  if (lineCount > 4) {
    return styles.longInstruction;
  }
  return lineCount > 1 ? typography.strong : typography.heading;
};

const Instruction = ({turn}) => {
  const {isTablet} = useLayout();
  const {card, sample, options} = turn.stimulus;
  const isOnCard = !sample && options.length === 0;
  if (isOnCard) {
    return (
      <Text variant="label" color={colors.textSecondary} numberOfLines={1}>
        {turn.skill.name}
      </Text>
    );
  }
  return (
    <InstructionText
      adjustsFontSizeToFit
      sdText={card.sdText}
      style={getInstructionStyle(card.sdText, isTablet)}
      numberOfLines={MAX_LINE_COUNT}
      maxFontSizeMultiplier={1.2}
    />
  );
};

const AnswerToggle = ({isShown, onPress}) => {
  'use memo';

  const {isTablet} = useLayout();
  const Icon = isShown ? EyeOff : Eye;
  const label = t(isShown ? 'session.hideAnswer' : 'session.showAnswer');
  return (
    <Touchable aria-label={label} style={styles.textButton} onPress={onPress}>
      <Icon size={20} color={colors.textSecondary} />
      {isTablet && (
        <Text variant="label" color={colors.textSecondary}>
          {label}
        </Text>
      )}
    </Touchable>
  );
};

/** What to say, with the answer on request, and Skip. `children` go before Skip. */
export const InstructionRow = memo(({turn, isDisabled, onSkip, children}) => {
  'use memo';

  const {isTablet} = useLayout();
  const [answerTurnIndex, setAnswerTurnIndex] = useState(null);
  const {card, presentation} = turn.stimulus;
  const hasHiddenAnswer =
    presentation !== 'instruction' && card.targetResponse !== null;
  const isAnswerShown = hasHiddenAnswer && answerTurnIndex === turn.index;

  return (
    <View style={styles.instructionRow}>
      {isTablet && (
        <View>
          <MessageCircle size={20} color={colors.textSecondary} />
        </View>
      )}
      <View style={isTablet ? styles.shrinkable : styles.flexible}>
        <Instruction turn={turn} />
        {isAnswerShown ? (
          <Text variant="caption" color={colors.textPrimary} numberOfLines={3}>
            {t('session.answer', {text: card.targetResponse})}
          </Text>
        ) : (
          turn.step !== 'regular' && (
            <Text variant="small" color={tones.accent.text}>
              {t(`session.steps.${turn.step}`)}
            </Text>
          )
        )}
      </View>
      {hasHiddenAnswer && (
        <AnswerToggle
          isShown={isAnswerShown}
          onPress={() => setAnswerTurnIndex(isAnswerShown ? null : turn.index)}
        />
      )}
      {isTablet && <View style={styles.spacer} />}
      {children && <View>{children}</View>}
      <Touchable
        aria-label={t('session.skip')}
        disabled={isDisabled}
        style={styles.textButton}
        onPress={onSkip}>
        <Text variant="label">{t('session.skip')}</Text>
        {isTablet && <ChevronRight size={18} color={colors.textPrimary} />}
      </Touchable>
    </View>
  );
});
