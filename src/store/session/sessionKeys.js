/**
 * The running session: {childId, sessionId, type, localDates, lastEventAt, skips}.
 * `localDates` are the days that hold its records, and the first holds the session itself.
 */
export const ACTIVE_SESSION_KEY = 'activeSession';

export const INSTRUCTOR_NAME_KEY = 'instructorName';
export const IS_LEFT_HANDED_KEY = 'isLeftHanded';
export const HAS_SEEN_TRIAL_GUIDE_KEY = 'hasSeenTrialGuide';

/** The last setup: {selection, cardOrder, isErrorCorrectionEnabled, savedAt}. */
export const getSetupKey = childId => `sessionSetup/${childId}`;

export const getLastReinforcerKey = childId => `lastReinforcer/${childId}`;

/** The prompt of each card's last trial in an ended session, by card id. */
export const getLastPromptsKey = childId => `lastPrompts/${childId}`;

/** Followed by a child's id. Holds the evaluation queue of an ended session's cards. */
export const SESSION_EVALUATION_PREFIX = 'sessionEvaluation/';

export const getSessionEvaluationKey = childId =>
  `${SESSION_EVALUATION_PREFIX}${childId}`;
