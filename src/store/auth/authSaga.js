import {
  call,
  fork,
  getContext,
  put,
  race,
  select,
  setContext,
  take,
} from 'redux-saga/effects';

import {
  deleteServerAccount,
  postLogout,
  postSignInCode,
  postVerification,
} from '~/http/authApi';
import {createHttpClient} from '~/http/httpClient';
import {takeCommand} from '~/store/commands';
import {
  eraseAccountData,
  loadDeviceId,
} from '~/store/persistence/deviceStorage';
import {NewerSchemaError} from '~/store/persistence/migrations';
import {openDatabase} from '~/store/persistence/persistenceSaga';

import {
  accountClosed,
  accountDeleted,
  accountOpened,
  credentialsStored,
  deleteAccountOnServer,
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

/** Android can invalidate a keychain key for good. Signing in replaces the secret and loses no record. */
function* readCredentials() {
  const {keychain} = yield getContext('platform');
  try {
    return JSON.parse(yield call(keychain.readSecret));
  } catch {
    return null;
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

function* revokeToken(token) {
  try {
    yield call(postLogout, yield call(createClient, {token}));
  } catch {
    // Sign-out works offline: the token is erased from the device and expires on the server.
  }
}

function* waitForTokenRejection() {
  const {payload} = yield take(tokenRejected.type);
  while (yield select(selectIsSignOutDeferred)) {
    yield take(signOutDeferralEnded.type);
  }
  if (payload?.isAccountDeleted) {
    yield put(accountDeleted());
  }
  return true;
}

function* handleAccountDeletion() {
  const http = yield getContext('http');
  yield takeCommand(deleteAccountOnServer, () => deleteServerAccount(http));
}

/**
 * Opens the account and runs `accountSaga` until it closes. Returns why: `signed_out`, `expired` or `deleted`.
 * The account's sagas find `database`, `http` and `credentials` in their context.
 */
function* runAccount(accountSaga, credentials, deviceId) {
  const {token, account} = credentials;
  const dispatch = yield getContext('dispatch');
  const controller = new AbortController();
  const {signal} = controller;
  const database = yield call(openDatabase, account.id, signal);
  const http = yield call(createClient, {
    token,
    signal,
    onUnauthorized: ({details}) =>
      dispatch(tokenRejected({isAccountDeleted: details.isAccountDeleted})),
  });
  yield setContext({database, http, credentials});

  try {
    yield put(accountOpened({account, deviceId}));
    const {isTokenRejected, deletion} = yield race({
      isTokenRejected: call(waitForTokenRejection),
      deletion: take(accountDeleted.type),
      deletionCommand: call(handleAccountDeletion),
      signOut: take(signOutRequested.type),
      account: call(accountSaga),
    });
    if (deletion) {
      return 'deleted';
    }
    return isTokenRejected ? 'expired' : 'signed_out';
  } finally {
    controller.abort();
    yield call([database, 'close']);
  }
}

/** Alternates between the Sign in screen and one open account. Local records outlive a sign-out. */
export function* authSaga(accountSaga) {
  const platform = yield getContext('platform');
  yield takeCommand(requestSignInCode, sendCode);
  yield takeCommand(verifySignInCode, verifyCode);

  const deviceId = yield call(retryStartupStep, loadDeviceId, platform);
  let credentials = yield call(readCredentials);
  while (true) {
    let closeReason = null;
    if (credentials) {
      closeReason = yield call(
        retryStartupStep,
        runAccount,
        accountSaga,
        credentials,
        deviceId,
      );
      const {token, account} = credentials;
      if (closeReason === 'deleted') {
        // The token outlives a kill here, so the next launch learns of the deletion again.
        yield call(retryStartupStep, eraseAccountData, platform, account.id);
      } else if (closeReason === 'signed_out') {
        yield fork(revokeToken, token);
      }
      yield call(retryStartupStep, platform.keychain.clearSecret);
    }
    yield put(
      accountClosed({
        expiredEmail:
          closeReason === 'expired' ? credentials.account.email : null,
        wasAccountDeleted: closeReason === 'deleted',
      }),
    );
    credentials = (yield take(credentialsStored.type)).payload;
  }
}
