import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';
import min from 'lodash/min';
import sumBy from 'lodash/sumBy';

import {indexCardHistory} from './cardHistory';
import {RECENT_TOUCH_COUNT} from './dayAggregate';
import {listMaintenanceStates} from './maintenance';
import {
  getCountedSessions,
  getCreditedCount,
  getNextGoal,
  meetsPercent,
} from './mastery';
import {getCriteria} from './program';

const RECENT_SESSION_COUNT = 5;
const PROMPT_DEPENDENCE_PERCENT = 80;
const POSITION_BIAS_PERCENT = 70;
const TWO_OPTION_POSITION_BIAS_PERCENT = 85;
const POSITIONS = ['first', 'second', 'third'];

const findPromptDependence = ({sessionAggregates}) => {
  const sessions = sessionAggregates.slice(-RECENT_SESSION_COUNT);
  const correctCount = sumBy(sessions, 'correctCount');
  const promptedCount =
    correctCount - sumBy(sessions, 'independentCorrectCount');
  const isDependent =
    sessions.length === RECENT_SESSION_COUNT &&
    correctCount > 0 &&
    promptedCount * 100 >= PROMPT_DEPENDENCE_PERCENT * correctCount;
  return isDependent
    ? {
        type: 'prompt_dependence',
        sessionCount: sessions.length,
        promptedCount,
        correctCount,
      }
    : null;
};

/** A card has stalled when the last of five counted sessions misses its next goal and is no better than the first. */
const findStall = ({status, criteria, sessionAggregates}) => {
  const sessions = getCountedSessions(sessionAggregates, criteria).slice(
    -RECENT_SESSION_COUNT,
  );
  const shares = sessions.map(
    session => getCreditedCount(session, criteria) / session.trialCount,
  );
  const {percent} = getNextGoal({status, criteria, sessionAggregates});
  const isStalled =
    sessions.length === RECENT_SESSION_COUNT &&
    shares.at(-1) <= shares[0] &&
    !meetsPercent(sessions.at(-1), criteria, percent);
  return isStalled
    ? {
        type: 'stalled',
        sessionCount: sessions.length,
        percents: shares.map(share => Math.round(100 * share)),
        requireIndependent: criteria.requireIndependent,
      }
    : null;
};

const listLearningFindings = ({child, program, aggregates}) => {
  const getSessionAggregates = indexCardHistory(aggregates);
  return program.flatMap(({skill, cards}) =>
    cards
      .filter(card => card.status !== 'mastered')
      .flatMap(card => {
        const history = {
          status: card.status,
          criteria: getCriteria(child, skill),
          sessionAggregates: getSessionAggregates(card),
        };
        // Prompt dependence usually causes a stall too, and is the more useful finding.
        const finding = findPromptDependence(history) ?? findStall(history);
        return finding ? {...finding, skill, card} : [];
      }),
  );
};

const getPosition = ({selectedIndex, choiceCount}) =>
  selectedIndex === choiceCount - 1 ? 'last' : POSITIONS[selectedIndex];

const getBiasPercent = ({choiceCount}) =>
  choiceCount === 2 ? TWO_OPTION_POSITION_BIAS_PERCENT : POSITION_BIAS_PERCENT;

/** Touches in rows of different lengths are compared with the mean of their thresholds. */
const listPositionFindings = ({aggregates}) => {
  const touches = aggregates
    .flatMap(aggregate => aggregate.recentTouches)
    .slice(-RECENT_TOUCH_COUNT);
  if (touches.length < RECENT_TOUCH_COUNT) {
    return [];
  }
  const [position, count] = maxBy(
    Object.entries(countBy(touches, getPosition)),
    ([, touchCount]) => touchCount,
  );
  return count * 100 >= sumBy(touches, getBiasPercent)
    ? [{type: 'position_bias', position, count, touchCount: touches.length}]
    : [];
};

const listMaintenanceFindings = options => {
  const states = listMaintenanceStates(options);
  const reviewFindings = states
    .filter(({type}) => type === 'needs_review')
    .map(({type, skill, card, lastCheck}) => {
      const criteria = getCriteria(options.child, skill);
      return {
        type,
        skill,
        card,
        correctCount: getCreditedCount(lastCheck, criteria),
        trialCount: lastCheck.trialCount,
        percent: criteria.masteredPct,
        requireIndependent: criteria.requireIndependent,
      };
    });
  const dueStates = states.filter(({type}) => type === 'due');
  if (dueStates.length === 0) {
    return reviewFindings;
  }
  return [
    {
      type: 'checks_due',
      cards: dueStates.map(({card}) => card),
      dueDate: min(dueStates.map(({dueDate}) => dueDate)),
    },
    ...reviewFindings,
  ];
};

/**
 * Returns what needs attention in a child's program. Each finding has its evidence and a `type`: checks_due or
 * position_bias for the child, or needs_review, prompt_dependence or stalled with a `skill` and a `card`.
 *
 * @param {{child: object, program: object[], aggregates: object[], today: string}} options
 */
export const listFindings = options => [
  ...listMaintenanceFindings(options),
  ...listPositionFindings(options),
  ...listLearningFindings(options),
];
