import {openAccountStorage} from '~/store/persistence/deviceStorage';
import {selectChildren} from '~/store/records/recordsSelectors';
import {createFakePlatform} from '~testing/createFakePlatform';
import {createChild} from '~testing/factories';
import {seedAccount} from '~testing/seedAccount';
import {
  createSignedInPlatform,
  startApp,
  TEST_CREDENTIALS,
  waitForAuthStatus,
} from '~testing/startApp';

import {
  selectAuthStatus,
  signOutDeferralEnded,
  signOutDeferred,
  startupRetried,
  tokenRejected,
} from './authSlice';

const createPlatformWithChild = async () => {
  const platform = await createSignedInPlatform();
  await seedAccount(platform, {child: [createChild()]});
  return platform;
};

const getChildNames = store =>
  selectChildren(store.getState()).map(child => child.firstName);

describe('start-up', () => {
  it('reuses the cached sign-in while offline', async () => {
    const {store} = await startApp({platform: await createPlatformWithChild()});
    expect(getChildNames(store)).toEqual(['Maya']);
  });

  it('asks to sign in when the keychain outlived an uninstall', async () => {
    const platform = createFakePlatform();
    await platform.keychain.writeSecret(JSON.stringify(TEST_CREDENTIALS));
    const {store} = await startApp({platform});
    expect(selectAuthStatus(store.getState())).toBe('signed_out');
  });

  it('asks to sign in when the keychain cannot be read', async () => {
    const platform = await createSignedInPlatform();
    platform.keychain.readSecret.mockRejectedValue(new Error('Invalid key'));
    const {store} = await startApp({platform});
    expect(selectAuthStatus(store.getState())).toBe('signed_out');
  });

  it('keeps the sign-in for the next launch when one keychain read fails', async () => {
    const platform = await createPlatformWithChild();
    platform.keychain.readSecret.mockRejectedValueOnce(new Error('Locked'));
    (await startApp({platform})).stop();
    expect(getChildNames((await startApp({platform})).store)).toEqual(['Maya']);
  });

  describe('with a read that fails once', () => {
    const startWithFailedRead = async () => {
      const platform = await createPlatformWithChild();
      const storage = openAccountStorage(platform, TEST_CREDENTIALS.account.id);
      jest
        .spyOn(storage, 'getMany')
        .mockRejectedValueOnce(new Error('I/O error'));
      const setMany = jest.spyOn(storage, 'setMany');
      return {...(await startApp({platform})), setMany};
    };

    it('writes nothing', async () => {
      const {store, setMany} = await startWithFailedRead();
      expect(selectAuthStatus(store.getState())).toBe('startup_failed');
      expect(setMany).not.toHaveBeenCalled();
    });

    it('finds the data intact on retry', async () => {
      const {store} = await startWithFailedRead();
      store.dispatch(startupRetried());
      await waitForAuthStatus(store, 'signed_in');
      expect(getChildNames(store)).toEqual(['Maya']);
    });
  });
});

it('reopens the account on Retry after one of its sagas throws', async () => {
  const platform = await createPlatformWithChild();
  jest.spyOn(platform.connectivity, 'subscribe').mockImplementationOnce(() => {
    throw new Error('Native module failure');
  });
  const {store} = await startApp({platform});
  await waitForAuthStatus(store, 'startup_failed');
  store.dispatch(startupRetried());
  await waitForAuthStatus(store, 'signed_in');
  expect(getChildNames(store)).toEqual(['Maya']);
});

describe('a rejected token', () => {
  it('signs out and keeps the local records', async () => {
    const {store, platform} = await startApp({
      platform: await createPlatformWithChild(),
    });
    store.dispatch(tokenRejected());
    await waitForAuthStatus(store, 'signed_out');
    await platform.keychain.writeSecret(JSON.stringify(TEST_CREDENTIALS));
    expect(getChildNames((await startApp({platform})).store)).toEqual(['Maya']);
  });

  it('waits for a screen that defers sign-out', async () => {
    const {store} = await startApp();
    store.dispatch(signOutDeferred());
    store.dispatch(tokenRejected());
    await new Promise(setImmediate);
    expect(selectAuthStatus(store.getState())).toBe('signed_in');
    store.dispatch(signOutDeferralEnded());
    await waitForAuthStatus(store, 'signed_out');
  });
});
