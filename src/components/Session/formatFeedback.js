import {t} from '~/localization';
import {formatStopwatch} from '~/localization/formatStopwatch';
import {isIntervalSchedule} from '~/services/constants';

/** Returns the banner's text for a result of `getReinforcementFeedback`. */
export const formatFeedback = (feedback, schedule) => {
  if (feedback.type === 'due' && schedule.type === 'CRF') {
    return t('session.feedback.dueEveryTime');
  }
  return t(`session.feedback.${feedback.type}`, {
    ...feedback,
    context: isIntervalSchedule(schedule) ? 'interval' : 'ratio',
    time: feedback.gap && formatStopwatch(feedback.gap),
    schedule,
  });
};
