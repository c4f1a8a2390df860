import {takeTransaction} from '~/store/persistence/persistenceSaga';

import {
  addQuickFillItem,
  deleteQuickFillItem,
  renameQuickFillItem,
} from './quickFillActions';
import {archiveItem, storeItemText, storeNewItem} from './quickFillOperations';

export function* quickFillSaga() {
  yield takeTransaction(addQuickFillItem, storeNewItem);
  yield takeTransaction(renameQuickFillItem, storeItemText);
  yield takeTransaction(deleteQuickFillItem, archiveItem);
}
