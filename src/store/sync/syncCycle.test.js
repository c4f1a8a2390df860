import times from 'lodash/times';

import {shiftLocalDate} from '~/services/dateRange';
import {saveChild} from '~/store/children/childrenActions';
import {
  createDeleteChange,
  createUpsertChange,
} from '~/store/persistence/entities';
import {undoTrial} from '~/store/session/sessionActions';
import {createMemoryServer} from '~testing/createMemoryServer';
import {createCard, createSession, createTrial} from '~testing/factories';
import {waitForState} from '~testing/startApp';
import {
  readStoredValues,
  startDevice,
  startSyncedDevice,
} from '~testing/startDevice';
import {
  CARD,
  CHILD,
  PROGRAM,
  runCountedSession,
  SKILL,
  startCardSession,
  recordCardTrial,
} from '~testing/teaching';

import {
  selectIsOffline,
  selectOutboxEntryCount,
  selectPullProgress,
} from './syncSelectors';

const UPDATED_AT = '2027-01-01T00:00:00.000Z';

let server;

beforeEach(() => {
  jest.useFakeTimers();
  server = createMemoryServer();
});

afterEach(() => jest.useRealTimers());

const pushRecords = recordsByEntity =>
  server.account.push(
    Object.entries(recordsByEntity).flatMap(([entity, records]) =>
      records.map(record =>
        createUpsertChange(entity, {...record, updatedAt: UPDATED_AT}),
      ),
    ),
  );

const createTrials = (count, fields) =>
  times(count, () =>
    createTrial({childId: CHILD.id, cardId: CARD.id, ...fields}),
  );

/** Resolves to a device in a session, with 2,000 trials on the server that it has not pulled. */
const startSessionBeforeLongPull = async () => {
  server = createMemoryServer({pageSize: 1000});
  const device = await startSyncedDevice(server, {records: PROGRAM});
  await startCardSession(device);
  await device.sync();
  pushRecords({trial: createTrials(2000, {localDate: '2026-01-05'})});
  return device;
};

const startOfflineDevice = async options => {
  const device = await startDevice(server, {...options, isOnline: false});
  await waitForState(device.store, selectIsOffline);
  return device;
};

const listBatchSizes = () =>
  server.requests
    .filter(({route}) => route === 'POST /sync')
    .map(({body}) => body.changes.length);

describe('a push', () => {
  it('sends at most 1,000 changes in a request', async () => {
    await startSyncedDevice(server, {
      records: {child: [CHILD], trial: createTrials(2400)},
    });
    expect(listBatchSizes()).toEqual([1000, 1000, 401]);
  });

  it('splits a batch of large changes', async () => {
    const device = await startOfflineDevice();
    for (const firstName of ['a', 'b', 'c']) {
      await device.dispatch(
        saveChild({...CHILD, firstName: firstName.repeat(400_000)}),
      );
    }
    device.network.isOnline = true;
    await device.sync();
    expect(listBatchSizes()).toEqual([2, 1]);
  });

  it('keeps a change that was made during the request', async () => {
    const device = await startSyncedDevice(server, {records: PROGRAM});
    await startCardSession(device);
    jest
      .spyOn(device.network, 'intercept')
      .mockImplementationOnce(async (_request, handle) => {
        await recordCardTrial(device);
        return handle();
      });
    await device.sync();
    expect(device.select(selectOutboxEntryCount)).toBe(1);
  });

  it('reads only its first batch of a long outbox at an offline start', async () => {
    const device = await startOfflineDevice({records: PROGRAM});
    await Promise.all(times(1500, () => device.dispatch(saveChild(CHILD))));
    device.stop();
    const getMany = jest.spyOn(device.storage, 'getMany');
    await startOfflineDevice({platform: device.platform});
    const keys = getMany.mock.calls.flat(2);
    expect(keys.filter(key => key.startsWith('outbox/'))).toHaveLength(1000);
  });
});

describe('a pull', () => {
  it('stores a page that needs more keys than one write allows', async () => {
    const trials = times(700, index =>
      createTrial({
        childId: CHILD.id,
        localDate: shiftLocalDate('2025-01-01', index),
      }),
    );
    const cards = times(600, () =>
      createCard({childId: CHILD.id, skillId: SKILL.id}),
    );
    pushRecords({...PROGRAM, card: cards, trial: trials});
    const device = await startSyncedDevice(server);
    expect(await device.readEvents('trial')).toHaveLength(700);
    expect(await readStoredValues(device.storage, 'record/card/')).toHaveLength(
      600,
    );
  });

  it('stores 600 deletions of one day', async () => {
    const trials = createTrials(600);
    pushRecords({...PROGRAM, trial: trials});
    const device = await startSyncedDevice(server);
    server.account.push(
      trials.map(trial => createDeleteChange('trial', trial, UPDATED_AT)),
    );
    await device.sync();
    expect(await device.readEvents('trial')).toEqual([]);
  });

  it('reports its progress between pages', async () => {
    server = createMemoryServer({pageSize: 4});
    const device = await startOfflineDevice();
    pushRecords({...PROGRAM, trial: createTrials(7)});
    const progressBeforeRequests = [];
    device.network.intercept = (_request, handle) => {
      progressBeforeRequests.push(device.select(selectPullProgress));
      return handle();
    };
    device.network.isOnline = true;
    await device.sync();
    expect(progressBeforeRequests).toEqual([
      null,
      {receivedCount: 4, totalCount: 10},
      {receivedCount: 8, totalCount: 10},
    ]);
  });

  it('of a long history pauses between slices during a session, and then finishes', async () => {
    const device = await startSessionBeforeLongPull();

    const sync = device.sync();
    await jest.advanceTimersByTimeAsync(249);
    expect(await device.readEvents('trial')).toHaveLength(450);

    await jest.advanceTimersByTimeAsync(251);
    await sync;
    expect(await device.readEvents('trial')).toHaveLength(2000);
  });

  it('of a long history stores a trial during its pause', async () => {
    const device = await startSessionBeforeLongPull();
    const sync = device.sync();
    await jest.advanceTimersByTimeAsync(1);

    await recordCardTrial(device, 'correct');

    expect(await device.readEvents('trial')).toHaveLength(451);
    await jest.advanceTimersByTimeAsync(499);
    await sync;
  });

  it('evaluates the cards of pages stored before a kill', async () => {
    server = createMemoryServer({pageSize: 7});
    const session = createSession({childId: CHILD.id, cardIds: [CARD.id]});
    pushRecords({
      ...PROGRAM,
      session: [session],
      trial: createTrials(3, {sessionId: session.id}),
    });
    pushRecords({quickFillItem: [{id: 'second-page'}]});
    const device = await startDevice(server, {
      intercept: ({params}, handle) =>
        params.since === 0 ? handle() : {status: 503},
    });
    await expect(device.sync()).rejects.toThrow('server_unavailable');
    device.stop();
    const relaunched = await startSyncedDevice(server, {
      platform: device.platform,
    });
    expect(relaunched.getRecord('card', CARD.id).status).toBe('in_training');
  });

  it('of this device’s own trial reads no history and writes only the cursor', async () => {
    const device = await startSyncedDevice(server, {records: PROGRAM});
    await startCardSession(device);
    await recordCardTrial(device);
    const getMany = jest.spyOn(device.storage, 'getMany');
    const setMany = jest.spyOn(device.storage, 'setMany');
    await device.sync();
    expect(
      getMany.mock.calls.flat(2).filter(key => key.startsWith('aggregate/')),
    ).toEqual([]);
    expect(
      setMany.mock.calls.flatMap(([entries]) => Object.keys(entries)),
    ).toEqual(['cursor']);
  });
});

describe('after the server is restored from a backup', () => {
  it('a device resends the records that the server lost', async () => {
    const restoreBackup = server.account.createBackup();
    const device = await startSyncedDevice(server, {
      records: {...PROGRAM, trial: createTrials(1200)},
    });
    restoreBackup();
    await device.sync();
    expect(server.account.listRecords('trial')).toHaveLength(1200);
    expect(server.account.listRecords('card')).toHaveLength(1);
  });

  it('a device resends its deletions', async () => {
    const device = await startSyncedDevice(server, {records: PROGRAM});
    await startCardSession(device);
    const receipt = await recordCardTrial(device);
    await device.sync();
    const restoreBackup = server.account.createBackup();
    await device.dispatch(undoTrial(receipt));
    await device.sync();
    restoreBackup();
    await device.sync();
    expect(server.account.listRecords('trial')).toEqual([]);
  });

  it('a device pulls records below its old cursor', async () => {
    const restoreBackup = server.account.createBackup();
    const device = await startSyncedDevice(server, {records: PROGRAM});
    await runCountedSession(device);
    await device.sync();
    restoreBackup();
    pushRecords({child: [{...CHILD, id: 'other-child', firstName: 'Theo'}]});
    await device.sync();
    expect(device.getRecord('child', 'other-child').firstName).toBe('Theo');
  });
});
