import {createAction} from '@reduxjs/toolkit';

/** Payload: {records, values, recentAggregatesByChildId, outboxEntryCount}. */
export const databaseOpened = createAction('persistence/databaseOpened');

/** Payload: a transaction's change set, with `deletedChildIds` and `outboxEntryCount`. */
export const transactionCommitted = createAction(
  'persistence/transactionCommitted',
);
