import {takeImageOwnerTransaction} from '~/store/media/takeImageOwnerTransaction';
import {takeTransaction} from '~/store/persistence/persistenceSaga';

import {deleteChild, saveChild} from './childrenActions';

const storeChild = (transaction, fields) =>
  transaction.save('child', {
    photoKey: null,
    createdAt: new Date().toISOString(),
    ...transaction.getRecord('child', fields.id),
    ...fields,
  });

const removeChild = (transaction, id) => transaction.remove('child', {id});

export function* childrenSaga() {
  yield takeImageOwnerTransaction(saveChild, 'child', storeChild);
  yield takeTransaction(deleteChild, removeChild);
}
