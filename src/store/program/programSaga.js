import {takeTransaction} from '~/store/persistence/persistenceSaga';

import {appendCards, storeCardOrder} from './cardOperations';
import * as commands from './programActions';
import {copyLibrarySkills, storeSkill} from './skillOperations';
import {
  storeEarnedStatus,
  storeManualStatus,
  storeReopenedCard,
} from './statusOperations';

const createArchiveOperation = entity => (transaction, id) =>
  transaction.save(entity, {
    ...transaction.getRecord(entity, id),
    archivedAt: new Date().toISOString(),
  });

export function* programSaga() {
  yield takeTransaction(commands.addLibrarySkills, copyLibrarySkills);
  yield takeTransaction(commands.saveSkill, storeSkill);
  yield takeTransaction(commands.archiveSkill, createArchiveOperation('skill'));
  yield takeTransaction(commands.addCards, appendCards);
  yield takeTransaction(commands.archiveCard, createArchiveOperation('card'));
  yield takeTransaction(commands.moveCard, storeCardOrder);
  yield takeTransaction(commands.setCardStatus, storeManualStatus);
  yield takeTransaction(commands.resetCardStatus, storeEarnedStatus);
  yield takeTransaction(commands.reopenCard, storeReopenedCard);
}
