import {DEFAULT_CRITERIA, DEFAULT_SCHEDULE} from '~/services/constants';
import {createEmptyDay} from '~/store/persistence/entities';
import {createId} from '~/utils/ids';

const TIME = '2027-01-10T09:00:00.000Z';
const DAY = {localDate: '2027-01-10', utcOffsetMin: 0};

const defineFactory = createFields => overrides => ({
  id: createId(),
  ...createFields(),
  ...overrides,
});

export const createChild = defineFactory(() => ({
  firstName: 'Maya',
  birthYear: null,
  photoKey: null,
  criteria: DEFAULT_CRITERIA,
  schedule: DEFAULT_SCHEDULE,
  reportRecipients: [],
  createdAt: TIME,
}));

export const createSkill = defineFactory(() => ({
  childId: createId(),
  name: 'Farm animals',
  domain: 'Naming',
  description: null,
  criteriaOverride: null,
  sourceLibraryId: null,
  sortOrder: 0,
  presentation: 'picture',
  choiceCount: 3,
  archivedAt: null,
}));

export const createCard = defineFactory(() => ({
  childId: createId(),
  skillId: createId(),
  sdText: 'What is it?',
  targetResponse: 'Cow',
  displayText: null,
  imageKey: null,
  extraImageKeys: [],
  bgColor: '#FFFFFF',
  textColor: '#12203A',
  status: 'not_started',
  statusSetBy: 'auto',
  statusChangedAt: null,
  reopenedAt: null,
  sortOrder: 0,
  archivedAt: null,
}));

export const createSession = defineFactory(() => ({
  childId: createId(),
  type: 'teaching',
  startedAt: TIME,
  endedAt: '2027-01-10T09:15:00.000Z',
  ...DAY,
  instructorName: null,
  notes: null,
  pauseIntervals: [],
  deviceId: createId(),
  cardIds: [createId()],
  cardOrder: 'sequential',
  isErrorCorrectionEnabled: false,
  schedule: DEFAULT_SCHEDULE,
}));

export const createTrial = defineFactory(() => ({
  childId: createId(),
  sessionId: createId(),
  cardId: createId(),
  result: 'correct',
  prompt: 'independent',
  isCorrection: false,
  selectedIndex: null,
  targetIndex: null,
  choiceCount: null,
  replacesTrialId: null,
  at: TIME,
  ...DAY,
}));

export const createReinforcementEvent = defineFactory(() => ({
  childId: createId(),
  sessionId: createId(),
  trialId: null,
  reinforcer: 'Bubbles',
  at: TIME,
  ...DAY,
}));

export const createAbcEvent = defineFactory(() => ({
  childId: createId(),
  sessionId: null,
  antecedent: 'Toy put away',
  behavior: 'Throwing',
  consequence: 'Short break',
  durationSec: null,
  intensity: 1,
  at: TIME,
  ...DAY,
}));

export const createDay = overrides => ({
  ...createEmptyDay(createId(), DAY.localDate),
  ...overrides,
});
