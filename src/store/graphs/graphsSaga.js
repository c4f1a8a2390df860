import {takeTransaction} from '~/store/persistence/persistenceSaga';
import {createId} from '~/utils/ids';

import {
  addGraphAnnotation,
  deleteGraphAnnotation,
  deleteGraphConfig,
  saveGraphConfig,
} from './graphsActions';

export function* graphsSaga() {
  yield takeTransaction(saveGraphConfig, (transaction, config) =>
    transaction.save('graphConfig', {
      id: createId(),
      createdAt: new Date().toISOString(),
      ...config,
    }),
  );
  yield takeTransaction(deleteGraphConfig, (transaction, config) =>
    transaction.remove('graphConfig', config),
  );
  yield takeTransaction(addGraphAnnotation, (transaction, annotation) =>
    transaction.save('graphAnnotation', {id: createId(), ...annotation}),
  );
  yield takeTransaction(deleteGraphAnnotation, (transaction, annotation) =>
    transaction.remove('graphAnnotation', annotation),
  );
}
