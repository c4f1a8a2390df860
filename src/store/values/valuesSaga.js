import {takeTransaction} from '~/store/persistence/persistenceSaga';

import {saveValue} from './valuesSlice';

export function* valuesSaga() {
  yield takeTransaction(saveValue, (transaction, {key, value}) =>
    transaction.setValue(key, value),
  );
}
