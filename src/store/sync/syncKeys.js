// The device-only values that sync stores.

export const CURSOR_KEY = 'cursor';

export const EPOCH_KEY = 'epoch';

/** True once a pull has reached its last page. */
export const HAS_PULLED_KEY = 'hasPulled';

/** The last storage key resent after an epoch change, or null when no resend is under way. */
export const RESEND_POSITION_KEY = 'resendPosition';

/** Followed by a child's id. Holds {childId, cardIds}. */
export const PENDING_EVALUATION_PREFIX = 'pendingEvaluation/';

/** Holds {key, childId, change, error, state}; see syncErrors.js. */
export const SYNC_ERROR_PREFIX = 'syncError/';
