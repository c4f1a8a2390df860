import {saveChild} from '~/store/children/childrenActions';
import {selectChildren} from '~/store/records/recordsSelectors';
import {syncRequested} from '~/store/sync/syncSlice';
import {createMemoryServer} from '~testing/createMemoryServer';
import {TEST_CREDENTIALS, waitForAuthStatus} from '~testing/startApp';
import {startDevice} from '~testing/startDevice';
import {CHILD, PROGRAM} from '~testing/teaching';

import {
  credentialsStored,
  deleteAccount,
  selectAuthStatus,
  signOutRequested,
} from './authSlice';

const OTHER_CREDENTIALS = {
  token: 'other-token',
  account: {id: 'other-account', email: 'other@example.com'},
};

let server;
let device;

beforeEach(async () => {
  jest.useFakeTimers();
  server = createMemoryServer();
  device = await startDevice(server, {records: PROGRAM});
  await device.sync();
});

afterEach(() => jest.useRealTimers());

const signOut = async () => {
  device.dispatch(signOutRequested());
  await waitForAuthStatus(device.store, 'signed_out');
};

const signIn = async credentials => {
  device.dispatch(credentialsStored(credentials));
  await waitForAuthStatus(device.store, 'signed_in');
  await device.sync();
};

const renameChild = () =>
  device.dispatch(saveChild({id: CHILD.id, firstName: 'Mia'}));

describe('sign-out', () => {
  it('revokes the token and erases it from the device', async () => {
    await signOut();
    await jest.advanceTimersByTimeAsync(0);
    expect(server.requests.at(-1).route).toBe('POST /auth/logout');
    expect(await device.platform.keychain.readSecret()).toBeNull();
  });

  it('works offline and keeps unsent changes for the next sign-in', async () => {
    device.network.isOnline = false;
    await renameChild();
    await signOut();
    device.network.isOnline = true;
    await signIn(TEST_CREDENTIALS);
    expect(server.account.listRecords('child')).toMatchObject([
      {firstName: 'Mia'},
    ]);
  });

  it('keeps records and unsent changes from another account', async () => {
    const otherAccount = server.addAccount(OTHER_CREDENTIALS);
    await renameChild();
    await signOut();
    await signIn(OTHER_CREDENTIALS);
    expect(device.select(selectChildren)).toEqual([]);
    expect(otherAccount.listRecords('child')).toEqual([]);
  });
});

it('returns to Sign in on a 401, with the outbox kept', async () => {
  device.network.intercept = () => ({status: 401});
  await renameChild();
  device.dispatch(syncRequested());
  await waitForAuthStatus(device.store, 'signed_out');
  expect(await device.storage.getAllKeys()).toContainEqual(
    expect.stringMatching(/^outbox\//),
  );
});

describe('account deletion', () => {
  it('erases this account’s records and pictures, and no other’s', async () => {
    const {files} = device.platform;
    await files.importFile(
      'photo',
      `images/${TEST_CREDENTIALS.account.id}/a.jpg`,
    );
    await files.importFile('photo', 'images/other-account/b.jpg');
    await device.dispatch(deleteAccount());
    await waitForAuthStatus(device.store, 'signed_out');
    expect(await device.storage.getAllKeys()).toEqual([]);
    expect([...files.contents.keys()]).toEqual(['images/other-account/b.jpg']);
  });

  it('on another device erases this one at its next sync', async () => {
    await (await startDevice(server)).dispatch(deleteAccount());
    device.dispatch(syncRequested());
    await waitForAuthStatus(device.store, 'signed_out');
    expect(await device.storage.getAllKeys()).toEqual([]);
  });

  it('erases nothing when a captive portal answers', async () => {
    device.network.intercept = () => ({data: '<html>Log in</html>'});
    await expect(device.dispatch(deleteAccount())).rejects.toThrow(
      'status 200',
    );
    expect(device.select(selectAuthStatus)).toBe('signed_in');
    expect(device.select(selectChildren)).toHaveLength(1);
  });
});
