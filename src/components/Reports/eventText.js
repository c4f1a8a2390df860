import {t} from '~/localization';
import {isDemotion} from '~/services/dayEvents';
import {formatRecordedTime, getRecordedTime} from '~/utils/recordedTime';

const SECONDS_PER_MINUTE = 60;

const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

export const formatStatus = status =>
  t(`teaching.statuses.${status}`).toLowerCase();

const formatDuration = durationSec => {
  const minutes = Math.floor(durationSec / SECONDS_PER_MINUTE);
  const seconds = durationSec % SECONDS_PER_MINUTE;
  if (minutes === 0) {
    return t('reports.events.seconds', {count: seconds});
  }
  return seconds === 0
    ? t('reports.events.minutes', {count: minutes})
    : t('reports.events.minutesAndSeconds', {minutes, seconds});
};

const formatPrompt = prompt => {
  const name = t(`teaching.prompts.${prompt}`);
  return prompt === 'independent'
    ? name
    : t('reports.events.prompt', {prompt: name});
};

const getDayPeriod = session => {
  const time = getRecordedTime(session);
  if (time < '12:00') {
    return 'morning';
  }
  return time < '17:00' ? 'afternoon' : 'evening';
};

const DESCRIBERS = {
  session: session => ({
    title: t(`reports.events.sessions.${getDayPeriod(session)}`),
    detail: joinParts(
      session.type !== 'teaching' && t(`teaching.sessionTypes.${session.type}`),
      session.instructorName &&
        t('reports.events.instructor', {name: session.instructorName}),
    ),
  }),
  trial: trial => ({
    title: joinParts(trial.cardLabel, t(`teaching.results.${trial.result}`)),
    detail: joinParts(
      trial.skillName,
      formatPrompt(trial.prompt),
      trial.isCorrection && t('reports.events.correction'),
      trial.replacesTrialId && t('reports.events.edited'),
    ),
  }),
  reinforcementEvent: ({reinforcer}) => ({
    title: reinforcer,
    detail: t('reports.events.reinforcer'),
  }),
  abcEvent: ({antecedent, behavior, consequence, durationSec, intensity}) => ({
    title: joinParts(
      behavior,
      durationSec !== null && formatDuration(durationSec),
      t(`teaching.intensities.${intensity}`),
    ),
    detail:
      joinParts(
        antecedent && t('reports.events.antecedent', {text: antecedent}),
        consequence && t('reports.events.consequence', {text: consequence}),
      ) || t('reports.events.behavior'),
  }),
  statusChange: ({cardLabel, skillName, fromStatus, toStatus, setBy}) => ({
    title: t(
      isDemotion({fromStatus, toStatus})
        ? 'reports.events.demotion'
        : 'reports.events.statusChange',
      {
        card: cardLabel,
        status: formatStatus(toStatus),
      },
    ),
    detail: joinParts(
      skillName,
      t('reports.events.previousStatus', {status: formatStatus(fromStatus)}),
      setBy === 'manual' && t('reports.events.setByHand'),
    ),
  }),
};

/** Returns the {title, detail} of an item of `listDayEvents`. */
export const describeEvent = event => DESCRIBERS[event.entity](event);

/** Returns "9:02 AM – 9:14 AM". */
export const formatSessionTime = session => {
  const formatTime = at => formatRecordedTime({...session, at}, 'h:mm a');
  const start = formatTime(session.startedAt);
  return session.endedAt
    ? t('reports.events.timeRange', {start, end: formatTime(session.endedAt)})
    : t('reports.events.inProgress', {start});
};
