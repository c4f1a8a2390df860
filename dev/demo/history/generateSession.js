import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';

import {PROMPTS} from '~/services/constants';
import {createEventTime} from '~/utils/dates';
import {createSession} from '~testing/factories';

import {ABC_EPISODES, SESSION_NOTES} from './profiles';

const TRIAL_INTERVAL_MS = 17_000;
const INITIAL_ACCURACY = 0.15;
const FINAL_ACCURACY = 0.99;

/** Returns how far a card is learned, from 0 on its first day to 1. */
const getProficiency = ({card, firstTrialDate, learningDayCount}, date) =>
  card.status === 'mastered'
    ? 1
    : Math.min(
        1,
        differenceInCalendarDays(date, firstTrialDate) / learningDayCount,
      );

/** Independent answers rise with `proficiency`, and prompts fade. */
const drawResponse = (random, proficiency) => {
  const accuracy =
    INITIAL_ACCURACY + (FINAL_ACCURACY - INITIAL_ACCURACY) * proficiency;
  if (random.drawBoolean(accuracy)) {
    return {result: 'correct', prompt: 'independent'};
  }
  if (random.drawBoolean(0.55)) {
    const maxLevel = Math.max(1, Math.round(5 * (1 - proficiency)));
    return {
      result: 'correct',
      prompt: PROMPTS[random.drawInteger(1, maxLevel)],
    };
  }
  return {
    result: random.drawBoolean(0.7) ? 'incorrect' : 'no_response',
    prompt: 'independent',
  };
};

const drawTouch = (random, {presentation, choiceCount}, result) => {
  if (!['choice', 'match'].includes(presentation)) {
    return {selectedIndex: null, targetIndex: null, choiceCount: null};
  }
  const targetIndex = random.drawInteger(0, choiceCount - 1);
  const selectedIndexByResult = {
    correct: targetIndex,
    incorrect:
      (targetIndex + random.drawInteger(1, choiceCount - 1)) % choiceCount,
    no_response: null,
  };
  return {
    selectedIndex: selectedIndexByResult[result],
    targetIndex,
    choiceCount,
  };
};

/** Returns {session, trials, reinforcementEvents, abcEvents} for `trialCount` trials of `targets` within `interval`. */
export const generateSession = (
  {child, profile, deviceId, random},
  {type, targets, trialCount, interval, behaviorProbability},
) => {
  const intervalMs = Math.min(
    TRIAL_INTERVAL_MS,
    (interval.end - interval.start) / (trialCount + 1),
  );
  const getTime = trialPosition =>
    createEventTime(new Date(interval.start + trialPosition * intervalMs));
  const {at: startedAt, ...day} = getTime(0);
  const session = createSession({
    ...day,
    id: random.drawId(),
    childId: child.id,
    type,
    startedAt,
    endedAt: getTime(trialCount + 1).at,
    instructorName: profile.instructorName,
    notes: random.drawBoolean(0.2) ? random.drawItem(SESSION_NOTES) : null,
    deviceId,
    cardIds: targets.map(({card}) => card.id),
    schedule: child.schedule,
  });
  const createEvent = (trialPosition, fields) => ({
    id: random.drawId(),
    childId: child.id,
    sessionId: session.id,
    ...getTime(trialPosition),
    ...fields,
  });

  targets.forEach(target => (target.firstTrialDate ??= interval.start));
  const proficiencies = targets.map(target =>
    getProficiency(target, interval.start),
  );
  const trials = [];
  const reinforcementEvents = [];
  let correctCount = 0;
  for (let index = 0; index < trialCount; index += 1) {
    const {skill, card} = targets[index % targets.length];
    const response = drawResponse(
      random,
      proficiencies[index % targets.length],
    );
    const trial = createEvent(index + 1, {
      cardId: card.id,
      isCorrection: false,
      replacesTrialId: null,
      ...response,
      ...drawTouch(random, skill, response.result),
    });
    trials.push(trial);
    correctCount += trial.result === 'correct' ? 1 : 0;
    if (correctCount === child.schedule.value) {
      correctCount = 0;
      reinforcementEvents.push(
        createEvent(index + 1.2, {
          trialId: trial.id,
          reinforcer: random.drawItem(profile.reinforcers),
        }),
      );
    }
  }

  const abcEvents = [];
  while (random.drawBoolean(behaviorProbability)) {
    abcEvents.push(
      createEvent(random.drawInteger(1, trialCount) + 0.5, {
        ...random.drawItem(ABC_EPISODES),
        durationSec: random.drawInteger(5, 90),
        intensity: random.drawItem([1, 1, 1, 2, 2, 3]),
      }),
    );
  }
  return {session, trials, reinforcementEvents, abcEvents};
};
