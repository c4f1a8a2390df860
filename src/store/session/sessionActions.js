import {createCommand} from '~/store/commands';

/**
 * Payload: {childId, deviceId, type, cardIds, cardOrder, isErrorCorrectionEnabled, selection?}.
 * A `selection` is remembered for the next setup. Returns the active session.
 */
export const startSession = createCommand('session/start');

/** Payload: a result of `createTrialFields`. Returns the receipt that `undoTrial` takes. */
export const recordTrial = createCommand('session/recordTrial');

/** Payload: the last trial's receipt. */
export const undoTrial = createCommand('session/undoTrial');

/** Payload: the card's id. */
export const skipCard = createCommand('session/skipCard');

/** Payload: the reinforcer's text. */
export const recordReinforcer = createCommand('session/recordReinforcer');

/** Payload: {childId, antecedent, behavior, consequence, durationSec, intensity, timeMs?, isInSession?}. */
export const recordAbcEvent = createCommand('session/recordAbcEvent');

/** Payload: whether the session is to be paused. */
export const setSessionPaused = createCommand('session/setPaused');

/** Ends the active session now and evaluates mastery. */
export const endSession = createCommand('session/end');

/** Continues a session after a relaunch. The time since its last event becomes a pause. Returns the active session. */
export const resumeInterruptedSession = createCommand(
  'session/resumeInterrupted',
);

/** Ends a session at its last event and evaluates mastery. Returns what was the active session. */
export const finishInterruptedSession = createCommand(
  'session/finishInterrupted',
);

/** Payload: {session, instructorName, notes}. */
export const saveSessionNotes = createCommand('session/saveNotes');
