import {
  call,
  getContext,
  put,
  race,
  select,
  setContext,
  take,
} from 'redux-saga/effects';

import {postSignInCode, postVerification} from '~/http/authApi';
import {createHttpClient} from '~/http/httpClient';
import {takeCommand} from '~/store/commands';
import {loadDeviceId} from '~/store/persistence/deviceStorage';
import {NewerSchemaError} from '~/store/persistence/migrations';
import {openDatabase} from '~/store/persistence/persistenceSaga';

import {
  accountClosed,
  accountOpened,
  credentialsStored,
  requestSignInCode,
  selectIsSignOutDeferred,
  signOutDeferralEnded,
  signOutRequested,
  startupFailed,
  startupRetried,
  tokenRejected,
  verifySignInCode,
} from './authSlice';

function* createClient(options) {
  const {apiUrl} = yield getContext('platform');
  const {httpAdapter} = yield getContext('network');
  return createHttpClient({apiUrl, adapter: httpAdapter, ...options});
}

/** Runs `step(...args)` until it succeeds. Each failure shows the start-up error and waits for its Retry. */
function* retryStartupStep(step, ...args) {
  while (true) {
    try {
      return yield call(step, ...args);
    } catch (error) {
      yield put(
        startupFailed({isUpdateRequired: error instanceof NewerSchemaError}),
      );
      yield take(startupRetried.type);
    }
  }
}

function* sendCode(email) {
  yield call(postSignInCode, yield call(createClient), email);
}

function* verifyCode(fields) {
  const {keychain} = yield getContext('platform');
  const {token, account} = yield call(
    postVerification,
    yield call(createClient),
    fields,
  );
  yield call(keychain.writeSecret, JSON.stringify({token, account}));
  yield put(credentialsStored({token, account}));
}

function* waitForTokenRejection() {
  yield take(tokenRejected.type);
  while (yield select(selectIsSignOutDeferred)) {
    yield take(signOutDeferralEnded.type);
  }
  return true;
}

/**
 * Opens the account and runs `accountSaga` until sign-out or a rejected token. Returns whether the token was rejected.
 * The account's sagas find `database`, `http` and `credentials` in their context.
 */
function* runAccount(accountSaga, credentials, deviceId) {
  const {token, account} = credentials;
  const dispatch = yield getContext('dispatch');
  const controller = new AbortController();
  const {signal} = controller;
  const database = yield call(
    retryStartupStep,
    openDatabase,
    account.id,
    signal,
  );
  const http = yield call(createClient, {
    token,
    signal,
    onUnauthorized: () => dispatch(tokenRejected()),
  });
  yield setContext({database, http, credentials});

  try {
    yield put(accountOpened({account, deviceId}));
    const {isTokenRejected} = yield race({
      isTokenRejected: call(waitForTokenRejection),
      signOut: take(signOutRequested.type),
      account: call(accountSaga),
    });
    return Boolean(isTokenRejected);
  } finally {
    controller.abort();
    // Queued writes finish before the same storage can be opened again.
    yield call([database, 'runExclusive'], () => {});
  }
}

/** Alternates between the Sign in screen and one open account. Local records outlive a sign-out. */
export function* authSaga(accountSaga) {
  const platform = yield getContext('platform');
  yield takeCommand(requestSignInCode, sendCode);
  yield takeCommand(verifySignInCode, verifyCode);

  const deviceId = yield call(retryStartupStep, loadDeviceId, platform);
  let credentials = JSON.parse(
    yield call(retryStartupStep, platform.keychain.readSecret),
  );
  let expiredEmail = null;
  while (true) {
    if (credentials) {
      const isTokenRejected = yield call(
        runAccount,
        accountSaga,
        credentials,
        deviceId,
      );
      expiredEmail = isTokenRejected ? credentials.account.email : null;
      yield call(retryStartupStep, platform.keychain.clearSecret);
    }
    yield put(accountClosed({expiredEmail}));
    credentials = (yield take(credentialsStored.type)).payload;
  }
}
