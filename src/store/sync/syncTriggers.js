import {AppState} from 'react-native';
import {call, delay, getContext, put, take} from 'redux-saga/effects';

import {syncRequested, syncSucceeded} from './syncSlice';

const SOCKET_RETRY_DELAY_MS = 2000;

const waitUntilCancelled = () => new Promise(() => {});

/** Requests a sync on foregrounding and on any connectivity change. Only a request's result says whether the server is reachable. */
export function* watchDevice() {
  const {connectivity} = yield getContext('platform');
  const dispatch = yield getContext('dispatch');
  const unsubscribe = connectivity.subscribe(() => dispatch(syncRequested()));
  const subscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      dispatch(syncRequested());
    }
  });
  try {
    yield call(waitUntilCancelled);
  } finally {
    unsubscribe();
    subscription.remove();
  }
}

/** Connects a socket and returns when it closes or fails to open. */
function* runSocket() {
  const {apiUrl} = yield getContext('platform');
  const {openSocket} = yield getContext('network');
  const {token} = yield getContext('credentials');
  const dispatch = yield getContext('dispatch');
  const socket = openSocket(apiUrl, {
    auth: {token},
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  // A change can land between the last pull and the connection.
  socket.on('connect', () => dispatch(syncRequested()));
  socket.on('changed', () => dispatch(syncRequested()));
  try {
    return yield new Promise(resolve => {
      socket.on('disconnect', () => resolve({wasConnected: true}));
      socket.on('connect_error', () => resolve({wasConnected: false}));
    });
  } finally {
    socket.disconnect();
  }
}

/** Listens for change notifications. The socket opens only after a successful cycle, so it makes no attempts offline. */
export function* watchSocket() {
  while (true) {
    yield take(syncSucceeded.type);
    const {wasConnected} = yield call(runSocket);
    if (wasConnected) {
      yield delay(SOCKET_RETRY_DELAY_MS);
      yield put(syncRequested());
    }
  }
}
