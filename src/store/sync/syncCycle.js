import {queueNextResend} from './epoch';
import {evaluatePendingCards} from './pendingEvaluation';
import {pullChanges} from './pull';
import {pushOutbox} from './push';
import {finishRestoringDiscarded, startRestoringDiscarded} from './syncErrors';
import {RESEND_POSITION_KEY} from './syncKeys';
import {epochChanged, pullProgressed} from './syncSlice';

const resendAfterRestore = async ({database, http, dispatch}) => {
  const position = await database.runTransaction(transaction =>
    transaction.getValue(RESEND_POSITION_KEY),
  );
  if (position === null) {
    return;
  }
  while (await queueNextResend(database)) {
    await pushOutbox({database, http});
  }
  dispatch(epochChanged());
  await database.runTransaction(transaction =>
    transaction.setValue(RESEND_POSITION_KEY, null),
  );
};

/**
 * Pushes, pulls and evaluates mastery. `connection` is {database, http, dispatch}.
 * Cycles must not overlap: a pulled page may be applied only while every change made since its request is in the outbox.
 */
export const runSyncCycle = async connection => {
  const {database, dispatch} = connection;
  let isPullComplete = false;
  while (!isPullComplete) {
    await pushOutbox(connection);
    await resendAfterRestore(connection);
    isPullComplete = await pullChanges(connection, {
      isExhaustive: await startRestoringDiscarded(database),
      onProgress: progress => dispatch(pullProgressed(progress)),
    });
  }
  await finishRestoringDiscarded(database);
  await evaluatePendingCards(database);
};
