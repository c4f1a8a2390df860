import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';

import {getChanges} from '~/http/syncApi';
import {restoreManualStatus} from '~/services/manualStatus';
import {getChangeKey, isDayEntity} from '~/store/persistence/entities';
import {getDayKey} from '~/store/persistence/keys';
import {ACTIVE_SESSION_KEY} from '~/store/session/sessionKeys';

import {storeEpoch} from './epoch';
import {queueEvaluation} from './pendingEvaluation';
import {indexSyncErrors} from './syncErrors';
import {CURSOR_KEY, HAS_PULLED_KEY} from './syncKeys';

// A change writes its record or tombstone and may clear a sync error. The upserts of one day share its keys.
const SLICE_SIZE = 200;
const DAY_UPSERT_SLICE_SIZE = 450;

/** Long enough for a slow device to store and paint a tap between two slices. */
const SESSION_PAUSE_MS = 250;

/** With this many changes left, a pull would keep the thread busy for a noticeable time. */
const LONG_PULL_CHANGE_COUNT = 1000;

const isDayUpsert = ({entity, op}) => isDayEntity(entity) && op === 'upsert';

/** Splits a page into transactions that rewrite at most one day each, so that a tap never waits long. */
const slicePage = changes =>
  Object.values(
    groupBy(changes, ({entity, payload}) =>
      isDayEntity(entity) ? getDayKey(payload.childId, payload.localDate) : '',
    ),
  ).flatMap(group =>
    chunk(group, group.every(isDayUpsert) ? DAY_UPSERT_SLICE_SIZE : SLICE_SIZE),
  );

/** Queues the local status of a card again if the pulled version comes from a stale edit. */
const keepManualStatus = async (transaction, pulledCard, localCard) => {
  const card = restoreManualStatus(pulledCard, localCard);
  if (card) {
    await transaction.save('card', card, {isAutomatic: true});
  }
};

const applyChanges = async (transaction, changes) => {
  const pendingKeys = await transaction.readPendingChangeKeys();
  const syncErrors = indexSyncErrors(transaction);
  const changedRecords = [];
  for (const change of changes) {
    const {entity, id, op} = change;
    const changeKey = getChangeKey(change);
    const syncError = syncErrors[changeKey];
    const localCard = entity === 'card' && transaction.getRecord(entity, id);
    // Once the pending change is pushed, the server holds it or sends the winner again.
    const record =
      op === 'upsert' && pendingKeys.has(changeKey)
        ? null
        : await transaction.applyRemoteChange(change);
    if (record) {
      changedRecords.push({entity, record});
    }
    if (syncError?.state === 'restoring') {
      transaction.setValue(syncError.key, null);
    } else if (record && localCard) {
      await keepManualStatus(transaction, record, localCard);
    }
  }
  await queueEvaluation(transaction, changedRecords);
};

const setValueIfChanged = (transaction, key, value) => {
  if (transaction.getValue(key) !== value) {
    transaction.setValue(key, value);
  }
};

const applySlice = (database, slice) =>
  database.runTransaction(transaction => applyChanges(transaction, slice));

/** Stores one slice of a long pull. During a session it then pauses, so that a tap waits for one slice at most. */
const applyPacedSlice = async (database, slice) => {
  await applySlice(database, slice);
  if (await database.runExclusive(({values}) => values[ACTIVE_SESSION_KEY])) {
    await new Promise(resolve => setTimeout(resolve, SESSION_PAUSE_MS));
  }
};

/** The cursor is stored with the last slice, so a kill only repeats the page. */
const applyPage = async (
  database,
  {changes, cursor, hasMore, remainingCount},
) => {
  const isLongPull = remainingCount >= LONG_PULL_CHANGE_COUNT;
  const slices = slicePage(changes);
  const lastSlice = slices.pop();
  for (const slice of slices) {
    await (isLongPull ? applyPacedSlice : applySlice)(database, slice);
  }
  await database.runTransaction(async transaction => {
    if (lastSlice) {
      await applyChanges(transaction, lastSlice);
    }
    setValueIfChanged(transaction, CURSOR_KEY, cursor);
    if (!hasMore) {
      setValueIfChanged(transaction, HAS_PULLED_KEY, true);
    }
  });
};

/**
 * Pulls and stores every page after the cursor. Returns false if an epoch change ended the pull early.
 * `onProgress({receivedCount, totalCount})` is called only for a pull of several pages.
 * A record rewritten during the last request arrives in a later pull, so `isExhaustive` continues until the cursor stops moving.
 */
export const pullChanges = async (
  {database, http},
  {isExhaustive, onProgress},
) => {
  const startCursor = await database.runTransaction(
    transaction => transaction.getValue(CURSOR_KEY) ?? 0,
  );
  let since = startCursor;
  let hasNextPage = true;
  while (hasNextPage) {
    const page = await getChanges(http, since);
    if (await storeEpoch(database, page.epoch)) {
      return false;
    }
    await applyPage(database, page);
    if (page.hasMore) {
      const receivedCount = page.cursor - startCursor;
      onProgress({
        receivedCount,
        totalCount: receivedCount + page.remainingCount,
      });
    }
    hasNextPage = isExhaustive ? page.cursor !== since : page.hasMore;
    since = page.cursor;
  }
  return true;
};
