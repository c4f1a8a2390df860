import times from 'lodash/times';

import {shiftLocalDate} from '~/services/dateRange';
import {selectAuthStatus} from '~/store/auth/authSlice';
import {createAppStore} from '~/store/createAppStore';
import {selectAggregates} from '~/store/history/historySelectors';
import {historyRequested} from '~/store/history/historySlice';
import {selectChildren} from '~/store/records/recordsSelectors';
import {createMemoryServer} from '~testing/createMemoryServer';
import {createTrial} from '~testing/factories';
import {seedAccount} from '~testing/seedAccount';
import {
  createSignedInPlatform,
  offlineNetwork,
  TEST_CREDENTIALS,
  waitForAuthStatus,
  waitForState,
} from '~testing/startApp';
import {startDevice} from '~testing/startDevice';
import {CARD, CHILD, PROGRAM} from '~testing/teaching';

import {openAccountStorage} from './deviceStorage';
import {createUpsertChange} from './entities';

afterEach(() => jest.useRealTimers());

// The storage stand-in rejects a value over 2 MB, which these trials would be as one value.
it('stores and loads three years of trials', async () => {
  const server = createMemoryServer();
  await (await startDevice(server, {records: PROGRAM})).sync();
  const trial = createTrial({
    childId: CHILD.id,
    cardId: CARD.id,
    updatedAt: '2027-01-01T00:00:00.000Z',
  });
  server.account.push(
    times(10_950, index =>
      createUpsertChange('trial', {
        ...trial,
        id: `trial-${index}`,
        localDate: shiftLocalDate('2024-01-01', Math.floor(index / 10)),
      }),
    ),
  );
  const device = await startDevice(server);
  await device.sync();
  device.dispatch(historyRequested(CHILD.id));
  await waitForState(device.store, state => selectAggregates(state, CHILD.id));
  const aggregates = device.select(state => selectAggregates(state, CHILD.id));
  expect(aggregates.map(({totalTrialCount}) => totalTrialCount)).toEqual(
    Array(1095).fill(10),
  );
});

it('waits for a slow start-up read without writing', async () => {
  jest.useFakeTimers();
  const platform = await createSignedInPlatform();
  await seedAccount(platform, PROGRAM);
  const storage = openAccountStorage(platform, TEST_CREDENTIALS.account.id);
  const keys = await storage.getAllKeys();
  jest
    .spyOn(storage, 'getAllKeys')
    .mockReturnValue(
      new Promise(resolve => setTimeout(resolve, 600_000, keys)),
    );
  const setMany = jest.spyOn(storage, 'setMany');
  const {store, start} = createAppStore({platform, network: offlineNetwork});
  const task = start();

  await jest.advanceTimersByTimeAsync(599_000);
  expect(selectAuthStatus(store.getState())).toBe('starting');
  expect(setMany).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1000);
  await waitForAuthStatus(store, 'signed_in');
  expect(selectChildren(store.getState())).toHaveLength(1);
  task.cancel();
});
