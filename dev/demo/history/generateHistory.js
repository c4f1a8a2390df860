import {addHours} from 'date-fns/addHours';
import {endOfDay} from 'date-fns/endOfDay';
import {startOfDay} from 'date-fns/startOfDay';
import {subDays} from 'date-fns/subDays';

import {createUpsertChange} from '~/store/persistence/entities';
import {toLocalDate} from '~/utils/dates';
import {createChild} from '~testing/factories';

import {createRandom} from './createRandom';
import {generateSession} from './generateSession';
import {PROFILES} from './profiles';
import {Program} from './Program';

const TRIALS_PER_SESSION = 40;
const TRIALS_PER_MAINTENANCE_CARD = 3;
const MAINTENANCE_INTERVAL_DAYS = 7;
const REST_DAY_PROBABILITY = 0.15;
const FIRST_SESSION_HOUR = 9;
const TEACHING_HOUR_COUNT = 8;

const toChanges = (entity, records, updatedAt) =>
  records.map(record =>
    createUpsertChange(entity, {...record, updatedAt: updatedAt ?? record.at}),
  );

/** Divides the teaching hours of `day` among its sessions. Today's end by `now`, and start earlier to last an hour. */
const getSessionInterval = ({day, now, sessionIndex, sessionCount}) => {
  const dayEnd = Math.min(
    addHours(day, FIRST_SESSION_HOUR + TEACHING_HOUR_COUNT),
    now,
  );
  const dayStart = Math.max(
    Math.min(addHours(day, FIRST_SESSION_HOUR), addHours(dayEnd, -1)),
    day,
  );
  const durationMs = (dayEnd - dayStart) / sessionCount;
  const start = dayStart + sessionIndex * durationMs;
  return {start, end: start + durationMs};
};

/** Returns `now`, or before the teaching hours the end of the previous day, so that no session falls at night. */
export const getDaytimeHistoryEnd = now =>
  now.getHours() < FIRST_SESSION_HOUR ? endOfDay(subDays(now, 1)) : now;

const planSessions = (program, day, daysAgo, {trialsPerDay, isRegular}) => {
  const plans = [];
  for (let count = trialsPerDay; count > 0; count -= TRIALS_PER_SESSION) {
    plans.push({
      type: 'teaching',
      trialCount: Math.min(count, TRIALS_PER_SESSION),
    });
  }
  const targets =
    !isRegular && daysAgo % MAINTENANCE_INTERVAL_DAYS === 3
      ? program.selectMaintenanceTargets(toLocalDate(day))
      : [];
  if (targets.length > 0) {
    const trialCount = targets.length * TRIALS_PER_MAINTENANCE_CARD;
    plans.push({type: 'maintenance', trialCount, targets});
  }
  return plans;
};

function* generateDay(context, daysAgo, options) {
  const {program} = context;
  const {now, dayCount} = options;
  const day = startOfDay(subDays(now, daysAgo));
  const plans = planSessions(program, day, daysAgo, options);
  for (const [sessionIndex, plan] of plans.entries()) {
    const {session, trials, reinforcementEvents, abcEvents} = generateSession(
      context,
      {
        ...plan,
        targets: plan.targets ?? program.selectTeachingTargets(),
        interval: getSessionInterval({
          day,
          now,
          sessionIndex,
          sessionCount: plans.length,
        }),
        behaviorProbability: 0.3 + (0.35 * daysAgo) / dayCount,
      },
    );
    yield* toChanges('session', [session], session.endedAt);
    yield* toChanges('trial', trials);
    yield* toChanges('reinforcementEvent', reinforcementEvents);
    yield* toChanges('abcEvent', abcEvents);
    yield* toChanges('statusChange', program.recordSession(session, trials));
  }
}

const createGraphConfigs = ({child, program, random}) =>
  [
    ['skill', program.skills[0].id, 'percent_independent', '30d', 'line'],
    ['skill', null, 'cumulative_mastered', '90d', 'line'],
    ['skill', null, 'prompt_levels', '7d', 'bar'],
    ['behavior', null, 'behavior_frequency', '30d', 'bar'],
  ].map(([targetType, targetId, metric, range, chartType], index) => ({
    id: random.drawId(),
    childId: child.id,
    createdAt: addHours(child.createdAt, index).toISOString(),
    targetType,
    targetId,
    metric,
    range,
    chartType,
  }));

const createPhaseLine = ({child, random}, {now, dayCount}) => ({
  id: random.drawId(),
  childId: child.id,
  skillId: null,
  date: toLocalDate(subDays(now, Math.floor(dayCount / 2))),
  label: 'Faded prompts',
  type: 'phase',
});

function* generateChild(childIndex, options) {
  const {seed, now, dayCount, isRegular} = options;
  const random = createRandom(`${seed}/${childIndex}`);
  const profile = PROFILES[childIndex % PROFILES.length];
  const nameSuffix = childIndex < PROFILES.length ? '' : ` ${childIndex + 1}`;
  const createdAt = subDays(now, dayCount).toISOString();
  const child = createChild({
    id: random.drawId(),
    firstName: `${profile.firstName}${nameSuffix}`,
    birthYear: now.getFullYear() - profile.ageYears,
    schedule: profile.schedule,
    reportRecipients: profile.reportRecipients,
    createdAt,
  });
  const {librarySkillIds} = profile;
  const program = new Program({child, librarySkillIds, random});
  const context = {child, profile, program, random, deviceId: random.drawId()};

  yield* toChanges('child', [child], createdAt);
  for (let daysAgo = dayCount - 1; daysAgo >= 0; daysAgo -= 1) {
    const isRestDay =
      daysAgo === 0 ? childIndex > 0 : random.drawBoolean(REST_DAY_PROBABILITY);
    if (isRegular || !isRestDay) {
      yield* generateDay(context, daysAgo, options);
    }
  }
  // Cards follow their history, which decides their status.
  const cards = program.targets.map(({card}) => card);
  yield* toChanges('skill', program.skills, createdAt);
  yield* toChanges('card', cards, createdAt);
  yield* toChanges('graphConfig', createGraphConfigs(context), createdAt);
  yield* toChanges(
    'graphAnnotation',
    [createPhaseLine(context, options)],
    createdAt,
  );
}

/**
 * Yields the sync changes of a history that ends at `now`, in the local time zone. Equal options yield equal changes.
 * With `isRegular` there are no rest days or maintenance checks, so the trials number exactly
 * `childCount` x `dayCount` x `trialsPerDay`.
 */
export function* generateHistory({
  seed = 'demo',
  childCount = 2,
  dayCount = 42,
  trialsPerDay = 80,
  isRegular = false,
  now = new Date(),
} = {}) {
  const options = {seed, dayCount, trialsPerDay, isRegular, now};
  for (let childIndex = 0; childIndex < childCount; childIndex += 1) {
    yield* generateChild(childIndex, options);
  }
}
