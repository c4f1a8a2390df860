import {all, call} from 'redux-saga/effects';

import {authSaga} from './auth/authSaga';
import {childrenSaga} from './children/childrenSaga';
import {daysSaga} from './days/daysSaga';
import {graphsSaga} from './graphs/graphsSaga';
import {historySaga} from './history/historySaga';
import {mediaSaga} from './media/mediaSaga';
import {programSaga} from './program/programSaga';
import {quickFillSaga} from './quickFill/quickFillSaga';
import {reportsSaga} from './reports/reportsSaga';
import {sessionSaga} from './session/sessionSaga';
import {syncSaga} from './sync/syncSaga';
import {valuesSaga} from './values/valuesSaga';

/** These run while an account is open. An uncaught error in one closes the account until the user retries. */
const ACCOUNT_SAGAS = [
  childrenSaga,
  daysSaga,
  graphsSaga,
  historySaga,
  mediaSaga,
  programSaga,
  syncSaga,
  quickFillSaga,
  reportsSaga,
  sessionSaga,
  valuesSaga,
];

function* accountSaga() {
  yield all(ACCOUNT_SAGAS.map(saga => call(saga)));
}

export function* rootSaga() {
  yield call(authSaga, accountSaga);
}
