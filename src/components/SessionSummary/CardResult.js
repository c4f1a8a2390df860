import {View} from 'react-native';

import {StatusBadge} from '~/common/Badge/StatusBadge';
import {Button} from '~/common/Button/Button';
import {CardThumbnail} from '~/common/Picture/CardThumbnail';
import {ProgressBar} from '~/common/ProgressBar/ProgressBar';
import {Text} from '~/common/Text/Text';
import {useCommand} from '~/hooks/useCommand';
import {useLayout} from '~/hooks/useLayout';
import {t} from '~/localization';
import {formatCardProgress} from '~/localization/formatCardProgress';
import {getCardLabel} from '~/services/program';
import {reopenCard} from '~/store/program/programActions';
import {colors, tones} from '~/theme';

import {styles} from './styles';

const OUTCOME_COLORS = {
  maintained: tones.green.text,
  too_few_trials: tones.amber.text,
  needs_review: tones.amber.text,
};

const formatOutcome = ({outcome, counts, criteria, progress}) =>
  t(`sessionSummary.outcomes.${outcome}`, {
    context:
      criteria.requireIndependent &&
      counts.correctCount > counts.independentCorrectCount
        ? 'prompted'
        : undefined,
    progress: formatCardProgress(progress),
    trialCount: counts.trialCount,
    requiredCount: criteria.minTrialsPerSession,
    percent: criteria.masteredPct,
  });

const Score = ({counts, style}) => {
  const {trialCount, correctCount, independentCorrectCount} = counts;
  const promptedCount = correctCount - independentCorrectCount;
  return (
    <View style={[styles.score, style]}>
      <Text variant="caption" color={colors.textPrimary}>
        {t(`sessionSummary.${promptedCount > 0 ? 'promptedScore' : 'score'}`, {
          trialCount,
          correctCount,
          promptedCount,
        })}
      </Text>
      <ProgressBar value={correctCount} max={trialCount} />
    </View>
  );
};

const ReopenButton = ({card}) => {
  const [runReopen, isReopening] = useCommand(reopenCard);
  return (
    <Button
      label={t('sessionSummary.reopen')}
      aria-label={t('sessionSummary.reopenLabel', {card: getCardLabel(card)})}
      isLoading={isReopening}
      style={styles.reopen}
      onPress={() => runReopen(card.id)}
    />
  );
};

/** `summary` is an element of `summarizeCards`. */
export const CardResult = ({summary}) => {
  const {card, counts, outcome} = summary;
  const {isTablet} = useLayout();
  const hasTrials = counts.trialCount > 0;
  return (
    <View style={styles.result}>
      <CardThumbnail card={card} />
      <View style={styles.resultText}>
        <View style={styles.resultTitle}>
          <Text variant="strong" numberOfLines={2} style={styles.shrinkable}>
            {getCardLabel(card)}
          </Text>
          <StatusBadge status={card.status} />
        </View>
        {hasTrials && !isTablet && <Score counts={counts} />}
        <Text variant="caption" color={OUTCOME_COLORS[outcome]}>
          {formatOutcome(summary)}
        </Text>
        {outcome === 'needs_review' && card.status === 'mastered' && (
          <>
            <Text variant="caption">{t('sessionSummary.reopenHint')}</Text>
            <ReopenButton card={card} />
          </>
        )}
      </View>
      {hasTrials && isTablet && (
        <Score counts={counts} style={styles.sideScore} />
      )}
    </View>
  );
};
