import {addWeeks} from 'date-fns/addWeeks';

import {toLocalDate} from '~/utils/dates';

import {indexCardHistory} from './cardHistory';
import {meetsPercent} from './mastery';
import {getCriteria} from './program';

/** Weeks after mastery at which a check is due. */
const CHECK_WEEKS = [1, 2, 4, 8];

/**
 * Describes the maintenance of a mastered `card`. A check covers every due date up to its own day.
 *
 * @param {object[]} options.checks The card's maintenance session aggregates, oldest first.
 * @returns {{type: 'needs_review' | 'due' | 'scheduled' | 'complete', dueDate: ?string, lastCheck: ?object}}
 */
export const getMaintenanceState = ({card, criteria, checks, today}) => {
  const masteredAt = card.statusChangedAt ?? card.updatedAt;
  const lastCheck =
    checks.findLast(check => check.startedAt >= masteredAt) ?? null;
  if (lastCheck && !meetsPercent(lastCheck, criteria, criteria.masteredPct)) {
    return {type: 'needs_review', dueDate: null, lastCheck};
  }
  const dueDate = CHECK_WEEKS.map(weekCount =>
    toLocalDate(addWeeks(new Date(masteredAt), weekCount)),
  ).find(date => !lastCheck || date > lastCheck.localDate);
  if (!dueDate) {
    return {type: 'complete', dueDate: null, lastCheck};
  }
  return {type: dueDate <= today ? 'due' : 'scheduled', dueDate, lastCheck};
};

/** Returns {card, skill, type, dueDate, lastCheck} for each mastered card of `program`, a result of `selectProgram`. */
export const listMaintenanceStates = ({child, program, aggregates, today}) => {
  const getChecks = indexCardHistory(aggregates, 'maintenance');
  return program.flatMap(({skill, cards}) =>
    cards
      .filter(card => card.status === 'mastered')
      .map(card => ({
        card,
        skill,
        ...getMaintenanceState({
          card,
          criteria: getCriteria(child, skill),
          checks: getChecks(card),
          today,
        }),
      })),
  );
};
