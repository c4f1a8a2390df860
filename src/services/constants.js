/** Card statuses, lowest first. */
export const STATUSES = ['not_started', 'in_training', 'acquired', 'mastered'];

export const RESULTS = ['correct', 'incorrect', 'no_response'];

/** Prompt levels, least intrusive first. */
export const PROMPTS = [
  'independent',
  'gestural',
  'verbal',
  'model',
  'partial_physical',
  'full_physical',
];

export const PRESENTATIONS = ['picture', 'choice', 'match', 'instruction'];

export const CHOICE_COUNTS = [2, 3, 4];

export const DEFAULT_CHOICE_COUNT = 3;

export const MAX_CARDS_PER_SKILL = 300;

export const CARD_TEXT_LIMITS = {
  sdText: 300,
  targetResponse: 300,
  displayText: 100,
};

export const DEFAULT_CRITERIA = {
  acquiredPct: 80,
  acquiredSessions: 2,
  masteredPct: 90,
  masteredSessions: 3,
  minTrialsPerSession: 3,
  requireIndependent: true,
  requireDifferentDays: false,
};

export const CRITERIA_RANGES = {
  acquiredPct: {min: 50, max: 100, step: 5},
  acquiredSessions: {min: 1, max: 10, step: 1},
  masteredPct: {min: 50, max: 100, step: 5},
  masteredSessions: {min: 1, max: 10, step: 1},
  minTrialsPerSession: {min: 1, max: 20, step: 1},
};

export const DEFAULT_SCHEDULE = {type: 'CRF', value: 1};

const RATIO_RANGE = {min: 1, max: 20, step: 1, initial: 3};
const INTERVAL_RANGE = {min: 10, max: 600, step: 10, initial: 60};

/** The range of `schedule.value` for each schedule type. */
export const SCHEDULE_RANGES = {
  CRF: {min: 1, max: 1, step: 1, initial: 1},
  FR: RATIO_RANGE,
  VR: RATIO_RANGE,
  FI: INTERVAL_RANGE,
  VI: INTERVAL_RANGE,
};

export const isIntervalSchedule = ({type}) => type === 'FI' || type === 'VI';
