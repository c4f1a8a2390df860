import {formatShortDate} from './formatDate';
import {t} from './index';

/** Returns the sentence for a result of `getCardProgress`. */
export const formatCardProgress = progress => {
  if (progress.type === 'goal') {
    const key =
      progress.streakLength > 0 ? 'remainingSessions' : 'requiredSessions';
    return t(`teaching.progress.${key}`, {
      count: progress.remainingSessionCount,
      percent: progress.percent,
      goal: t(`teaching.progress.goals.${progress.status}`),
    });
  }
  return t(`teaching.progress.${progress.type}`, {
    ...progress,
    context: progress.changedAt ? 'dated' : undefined,
    date: progress.changedAt && formatShortDate(new Date(progress.changedAt)),
  });
};
