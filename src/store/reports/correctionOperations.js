import isMatch from 'lodash/isMatch';

import {indexCardHistory} from '~/services/cardHistory';
import {ABC_LISTS} from '~/services/quickFill';
import {getCorrectedStatus, getEarnedStatus} from '~/services/trialCorrection';
import {
  changeCardStatus,
  getCardCriteria,
} from '~/store/mastery/masteryOperations';
import {countItemUse} from '~/store/quickFill/quickFillOperations';
import {deriveId} from '~/utils/ids';

/** A deletion wins over this many successive edits of the same event on an offline device. */
const MAX_REPLACEMENT_DEPTH = 5;

/** Another device changed the event while it was open for editing. */
export class StaleEventError extends Error {
  name = 'StaleEventError';
}

const readEvent = async (transaction, entity, event) => {
  const record = await transaction.findRecord(entity, event);
  if (!record) {
    throw new StaleEventError(`${entity} ${event.id} is no longer stored.`);
  }
  return record;
};

/** The id is derived, so two devices that correct one event leave one replacement. */
const deriveReplacementId = id => deriveId('replacement', id);

const replaceEvent = async (transaction, entity, record, fields) => {
  await transaction.remove(entity, record);
  await transaction.save(entity, {
    ...record,
    ...fields,
    id: deriveReplacementId(record.id),
  });
};

/** Also tombstones the ids that offline edits of `record` on another device would create. */
const removeWithReplacements = async (transaction, entity, record) => {
  await transaction.remove(entity, record);
  let {id} = record;
  for (let depth = 0; depth < MAX_REPLACEMENT_DEPTH; depth += 1) {
    id = deriveReplacementId(id);
    await transaction.remove(entity, {...record, id});
  }
};

/** Runs `changeTrial()`, then moves the automatic status of the card `cardId` as the corrected history requires. */
const changeTrialAndEvaluate = async (transaction, cardId, changeTrial) => {
  const card = transaction.getRecord('card', cardId);
  const criteria = card && getCardCriteria(transaction, card);
  if (!criteria || card.statusSetBy === 'manual') {
    await changeTrial();
    return;
  }
  const readEarnedStatus = async () => {
    const aggregates = await transaction.readAggregates(card.childId);
    const sessionAggregates = indexCardHistory(aggregates)(card);
    return getEarnedStatus({card, criteria, sessionAggregates});
  };

  const earnedBefore = await readEarnedStatus();
  await changeTrial();
  const toStatus = getCorrectedStatus({
    status: card.status,
    earnedBefore,
    earnedAfter: await readEarnedStatus(),
  });
  if (toStatus !== card.status) {
    await changeCardStatus(transaction, card, {toStatus, setBy: 'auto'});
  }
};

export const replaceTrial = async (transaction, {trial, result, prompt}) => {
  const record = await readEvent(transaction, 'trial', trial);
  if (isMatch(record, {result, prompt})) {
    return;
  }
  await changeTrialAndEvaluate(transaction, record.cardId, () =>
    replaceEvent(transaction, 'trial', record, {
      result,
      prompt,
      // The recorded touch contradicts a changed result.
      selectedIndex: result === record.result ? record.selectedIndex : null,
      // Reinforcers name the trial as first recorded.
      replacesTrialId: record.replacesTrialId ?? record.id,
    }),
  );
};

export const replaceAbcEvent = async (transaction, {event, ...fields}) => {
  const record = await readEvent(transaction, 'abcEvent', event);
  for (const list of ABC_LISTS) {
    if (fields[list] !== record[list]) {
      fields[list] = await countItemUse(transaction, list, fields[list]);
    }
  }
  if (!isMatch(record, fields)) {
    await replaceEvent(transaction, 'abcEvent', record, fields);
  }
};

/** Unlike Undo, this keeps a trial's reinforcer: it was given. */
export const removeEvent = async (transaction, event) => {
  const record = await readEvent(transaction, event.entity, event);
  if (event.entity === 'reinforcementEvent') {
    await transaction.remove(event.entity, record);
    return;
  }
  const removeRecord = () =>
    removeWithReplacements(transaction, event.entity, record);
  await (event.entity === 'trial'
    ? changeTrialAndEvaluate(transaction, record.cardId, removeRecord)
    : removeRecord());
};
