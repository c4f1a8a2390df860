import {selectAuthStatus} from '~/store/auth/authSlice';
import {createAppStore} from '~/store/createAppStore';
import {loadDeviceId} from '~/store/persistence/deviceStorage';

import {createFakePlatform} from './createFakePlatform';

export const TEST_CREDENTIALS = {
  token: 'test-token',
  account: {
    id: '00000000-0000-4000-8000-000000000001',
    email: 'parent@example.com',
    createdAt: '2027-01-01T00:00:00.000Z',
  },
};

/** A network on which every request fails and no socket connects. */
export const offlineNetwork = {
  httpAdapter: () => Promise.reject(new Error('Network Error')),
  openSocket: () => ({on: () => {}, disconnect: () => {}}),
};

const runningTasks = new Set();

const stopTask = task => {
  task.cancel();
  runningTasks.delete(task);
};

afterEach(() => {
  runningTasks.forEach(stopTask);
});

/** Resolves once `predicate(state)` holds. */
export const waitForState = (store, predicate) =>
  new Promise(resolve => {
    const checkState = () => {
      if (predicate(store.getState())) {
        unsubscribe();
        resolve();
      }
    };
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });

export const waitForAuthStatus = (store, status) =>
  waitForState(store, state => selectAuthStatus(state) === status);

/** Returns a fake platform with a cached sign-in. */
export const createSignedInPlatform = async (
  credentials = TEST_CREDENTIALS,
) => {
  const platform = createFakePlatform();
  await loadDeviceId(platform);
  await platform.keychain.writeSecret(JSON.stringify(credentials));
  return platform;
};

/**
 * Starts the real store, by default signed in and offline, and waits for start-up to settle.
 * Returns {store, platform, stop}. Start again with the same `platform` to simulate a relaunch.
 */
export const startApp = async ({platform, network = offlineNetwork} = {}) => {
  const appPlatform = platform ?? (await createSignedInPlatform());
  const {store, start} = createAppStore({platform: appPlatform, network});
  const task = start();
  runningTasks.add(task);
  await waitForState(store, state => selectAuthStatus(state) !== 'starting');
  return {store, platform: appPlatform, stop: () => stopTask(task)};
};
