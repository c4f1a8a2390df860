import Papa from 'papaparse';

import {t} from '~/localization';
import {listDayEvents} from '~/services/dayEvents';
import {formatUtcOffset, getRecordedTime} from '~/utils/recordedTime';

// Excel reads a file as UTF-8 only when it starts with a byte order mark.
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
const COLUMN_TITLES = t('dataExport.csv.columns', {returnObjects: true});
const COLUMNS = Object.keys(COLUMN_TITLES);

// Papa's default pattern misses a formula that contains a line break.
const CSV_OPTIONS = {newline: LINE_END, escapeFormulae: /^[=+\-@\t\r]/};

// Looked up once, since a year has 100,000 rows.
const [EVENT_NAMES, RESULT_NAMES, PROMPT_NAMES, SESSION_TYPE_NAMES] = [
  'dataExport.csv.events',
  'teaching.results',
  'teaching.prompts',
  'teaching.sessionTypes',
].map(key => t(key, {returnObjects: true}));
const YES = t('dataExport.csv.yes');
const NO = t('dataExport.csv.no');

const FIELD_GETTERS = {
  trial: trial => ({
    skill: trial.skillName,
    card: trial.cardLabel,
    result: RESULT_NAMES[trial.result],
    prompt: PROMPT_NAMES[trial.prompt],
    correction: trial.isCorrection ? YES : NO,
  }),
  reinforcementEvent: ({reinforcer}) => ({reinforcer}),
  abcEvent: ({antecedent, behavior, consequence, durationSec, intensity}) => ({
    antecedent,
    behavior,
    consequence,
    duration: durationSec,
    intensity,
  }),
};

const createRow = (event, session) => {
  const fields = {
    date: event.localDate,
    time: getRecordedTime(event),
    timeZone: formatUtcOffset(event.utcOffsetMin),
    event: EVENT_NAMES[event.entity],
    sessionType: SESSION_TYPE_NAMES[session?.type],
    instructor: session?.instructorName,
    sessionId: event.sessionId,
    ...FIELD_GETTERS[event.entity](event),
  };
  return COLUMNS.map(column => fields[column]);
};

const formatRows = rows =>
  rows.length > 0 ? Papa.unparse(rows, CSV_OPTIONS) + LINE_END : '';

/**
 * Returns {header, formatDay(day)}, whose texts in order make a CSV of trials, reinforcers and ABC events.
 * `program` is {skillsById, cardsById}. Pass the days oldest first.
 */
export const createEventsCsv = program => {
  const sessionsById = new Map();
  return {
    header: BYTE_ORDER_MARK + formatRows([Object.values(COLUMN_TITLES)]),
    formatDay: day => {
      day.sessions.forEach(session => sessionsById.set(session.id, session));
      return formatRows(
        listDayEvents(day, program)
          .filter(event => event.entity in FIELD_GETTERS)
          .map(event => createRow(event, sessionsById.get(event.sessionId))),
      );
    },
  };
};
