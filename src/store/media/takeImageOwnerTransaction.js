import {call, select} from 'redux-saga/effects';

import {takeCommand} from '~/store/commands';
import {runTransaction} from '~/store/persistence/persistenceSaga';

import {storeImageOwner} from './imageOperations';
import {selectImageDrafts} from './mediaSlice';

/** Like `takeTransaction`, for a command that saves a `card` or `child`: its image records change in the same write. */
export const takeImageOwnerTransaction = (command, entity, storeOwner) =>
  takeCommand(command, function* saveOwner(fields) {
    const drafts = yield select(selectImageDrafts);
    return yield call(runTransaction, storeImageOwner, {
      entity,
      storeOwner,
      fields,
      drafts,
    });
  });
