import pick from 'lodash/pick';

const CARD_FIELDS = ['cardId', 'cardLabel', 'skillId', 'skillName'];

const FIELDS_BY_ENTITY = {
  session: ['type', 'endedAt', 'instructorName', 'notes'],
  trial: [...CARD_FIELDS, 'sessionId', 'result', 'prompt', 'isCorrection'],
  reinforcementEvent: ['reinforcer'],
  abcEvent: [
    'antecedent',
    'behavior',
    'consequence',
    'durationSec',
    'intensity',
  ],
  statusChange: [...CARD_FIELDS, 'fromStatus', 'toStatus', 'setBy'],
};

/** Returns an item of `listDayEvents` as POST /reports/send takes it. */
export const toReportEvent = event =>
  pick(event, ['entity', 'at', 'utcOffsetMin'], FIELDS_BY_ENTITY[event.entity]);
