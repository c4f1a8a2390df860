import Flag from 'lucide-react-native/icons/flag';
import Gift from 'lucide-react-native/icons/gift';
import {memo} from 'react';
import {View} from 'react-native';

import {RESULT_ICONS} from '~/common/IconCircle/resultIcons';
import {Text} from '~/common/Text/Text';
import {Touchable} from '~/common/Touchable/Touchable';
import {t} from '~/localization';
import {colors} from '~/theme';

import {controlStyles as styles} from './controlStyles';
import {useSessionLayout} from './useSessionLayout';

const SCORE_COLORS = {
  no_response: colors.noResponse,
  incorrect: colors.incorrect,
  correct: colors.correct,
};

const ToolButton = memo(({icon: Icon, label, isWide, onPress}) => (
  <Touchable
    aria-label={label}
    style={[styles.toolButton, isWide && styles.stackedToolButton]}
    onPress={onPress}>
    <Icon size={20} color={colors.textPrimary} />
    <Text adjustsFontSizeToFit variant="strong" numberOfLines={1}>
      {label}
    </Text>
  </Touchable>
));

const ScoreButton = ({result, prompt, isTablet, ...props}) => {
  'use memo';

  const Icon = RESULT_ICONS[result];
  const resultLabel = t(`teaching.results.${result}`);
  const promptLabel =
    result === 'correct' &&
    prompt !== 'independent' &&
    t(`teaching.prompts.${prompt}`);
  const label = promptLabel
    ? t('session.promptedCorrect', {prompt: promptLabel})
    : resultLabel;
  const textProps = {
    adjustsFontSizeToFit: true,
    color: colors.textInverse,
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.2,
  };

  return (
    <Touchable
      aria-label={label}
      style={[
        styles.scoreButton,
        isTablet && styles.tabletScoreButton,
        isTablet && result === 'correct' && styles.tabletCorrectButton,
        {backgroundColor: SCORE_COLORS[result]},
      ]}
      {...props}>
      <Icon size={isTablet ? 28 : 22} color={colors.textInverse} />
      <Text
        {...textProps}
        style={isTablet ? styles.tabletScoreLabel : styles.scoreLabel}>
        {isTablet ? label : resultLabel}
      </Text>
      {!isTablet && promptLabel && (
        <Text {...textProps} variant="small">
          {promptLabel}
        </Text>
      )}
    </Touchable>
  );
};

/** Behavior, Reinforcer and the three score buttons, with Correct under the thumb. */
export const ActionButtons = memo(
  ({prompt, isScoringDisabled, onScore, onBehavior, onReinforcer}) => {
    const {isTablet, isWide, handedRow} = useSessionLayout();
    return (
      <View style={[styles.group, isWide && handedRow]}>
        <View style={[styles.group, handedRow, isWide && styles.wideTools]}>
          <ToolButton
            icon={Flag}
            label={t('session.behavior')}
            isWide={isWide}
            onPress={onBehavior}
          />
          <ToolButton
            icon={Gift}
            label={t('session.reinforcer')}
            isWide={isWide}
            onPress={onReinforcer}
          />
        </View>
        <View style={[styles.group, handedRow, isWide && styles.wideScores]}>
          {Object.keys(SCORE_COLORS).map(result => (
            <ScoreButton
              key={result}
              result={result}
              prompt={prompt}
              isTablet={isTablet}
              disabled={isScoringDisabled}
              onPress={() => onScore(result)}
            />
          ))}
        </View>
      </View>
    );
  },
);
