import {getNextGoal} from './mastery';

/**
 * Describes where `card` stands, for the sentence shown beside it.
 *
 * @returns {object} `type` is manual, mastered, not_started, too_few_trials or goal; the other fields depend on it.
 */
export const getCardProgress = ({card, criteria, sessionAggregates}) => {
  if (card.statusSetBy === 'manual') {
    return {type: 'manual', changedAt: card.statusChangedAt};
  }
  if (card.status === 'mastered') {
    return {type: 'mastered', changedAt: card.statusChangedAt};
  }
  if (card.status === 'not_started') {
    return {type: 'not_started'};
  }
  const lastSession = sessionAggregates.at(-1);
  if (lastSession && lastSession.trialCount < criteria.minTrialsPerSession) {
    return {
      type: 'too_few_trials',
      trialCount: lastSession.trialCount,
      requiredTrialCount: criteria.minTrialsPerSession,
    };
  }
  return {
    type: 'goal',
    ...getNextGoal({status: card.status, criteria, sessionAggregates}),
  };
};
