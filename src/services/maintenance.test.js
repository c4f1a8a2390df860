import {createCard} from '~testing/factories';

import {DEFAULT_CRITERIA} from './constants';
import {getMaintenanceState} from './maintenance';

const CARD = createCard({
  status: 'mastered',
  statusChangedAt: new Date(2027, 0, 1, 12).toISOString(),
});

const createCheck = (localDate, correctCount = 3) => ({
  localDate,
  startedAt: `${localDate}T12:00:00.000Z`,
  trialCount: 3,
  correctCount,
  independentCorrectCount: correctCount,
});

it.each([
  [
    'is scheduled for a week after mastery',
    '2027-01-07',
    [],
    'scheduled',
    '2027-01-08',
  ],
  ['is due on that day', '2027-01-08', [], 'due', '2027-01-08'],
  [
    'moves to two weeks after a check',
    '2027-01-08',
    [createCheck('2027-01-08')],
    'scheduled',
    '2027-01-15',
  ],
  [
    'stays due after an early check',
    '2027-01-08',
    [createCheck('2027-01-05')],
    'due',
    '2027-01-08',
  ],
  [
    'lets a late check cover the missed ones',
    '2027-02-01',
    [createCheck('2027-02-01')],
    'scheduled',
    '2027-02-26',
  ],
  [
    'is complete after the check at eight weeks',
    '2027-06-01',
    [createCheck('2027-02-26')],
    'complete',
    null,
  ],
  [
    'needs review after a failed check',
    '2027-01-09',
    [createCheck('2027-01-08', 2)],
    'needs_review',
    null,
  ],
  [
    'recovers with a later check',
    '2027-01-10',
    [createCheck('2027-01-08', 2), createCheck('2027-01-09')],
    'scheduled',
    '2027-01-15',
  ],
  [
    'ignores checks from before this mastery',
    '2027-01-02',
    [createCheck('2026-12-01', 0)],
    'scheduled',
    '2027-01-08',
  ],
])('maintenance %s', (_name, today, checks, type, dueDate) => {
  expect(
    getMaintenanceState({
      card: CARD,
      criteria: DEFAULT_CRITERIA,
      checks,
      today,
    }),
  ).toMatchObject({type, dueDate});
});
