import times from 'lodash/times';

import {deleteChild, saveChild} from '~/store/children/childrenActions';
import {saveCardWithImages} from '~/store/media/mediaSlice';
import {createMemoryServer} from '~testing/createMemoryServer';
import {createChild, createTrial} from '~testing/factories';
import {startDevice, startSyncedDevice} from '~testing/startDevice';
import {CARD, CHILD, PROGRAM} from '~testing/teaching';

import {
  selectOutboxEntryCount,
  selectSyncErrors,
  selectSyncStatus,
} from './syncSelectors';
import {discardSyncErrors, retrySyncErrors} from './syncSlice';

const REFUSAL = {code: 'validation_failed', message: 'Invalid fields: sdText.'};

let server;

beforeEach(() => {
  jest.useFakeTimers();
  server = createMemoryServer();
});

afterEach(() => jest.useRealTimers());

const refuseChanges = predicate => {
  server.account.getRefusal = change => (predicate(change) ? REFUSAL : null);
};

const acceptChanges = () => refuseChanges(() => false);

/** Runs Retry or Discard on every sync error, then syncs. */
const resolveErrors = async (device, command) => {
  await device.dispatch(
    command(device.select(selectSyncErrors).map(({key}) => key)),
  );
  await device.sync();
};

describe('a refused new record', () => {
  let device;

  beforeEach(async () => {
    refuseChanges(({entity}) => entity === 'card');
    device = await startSyncedDevice(server, {records: PROGRAM});
  });

  it('is listed with its reason', () => {
    expect(device.select(selectSyncErrors)).toMatchObject([
      {change: {id: CARD.id}, error: REFUSAL},
    ]);
    expect(device.select(selectSyncStatus)).toBe('problems');
  });

  it('does not hold back the rest of its batch', () => {
    expect(server.account.listRecords('skill')).toHaveLength(1);
    expect(device.select(selectOutboxEntryCount)).toBe(0);
  });

  it('is still listed after a relaunch', async () => {
    device.stop();
    const relaunched = await startDevice(server, {platform: device.platform});
    expect(relaunched.select(selectSyncErrors)).toHaveLength(1);
  });

  it('reaches the server on Retry', async () => {
    acceptChanges();
    await resolveErrors(device, retrySyncErrors);
    expect(server.account.listRecords('card')).toMatchObject([{id: CARD.id}]);
    expect(device.select(selectSyncStatus)).toBe('synced');
  });

  it('leaves the list when a later edit is accepted', async () => {
    acceptChanges();
    await device.dispatch(
      saveCardWithImages({id: CARD.id, sdText: 'Who says moo?'}),
    );
    await device.sync();
    expect(device.select(selectSyncErrors)).toEqual([]);
  });

  it('is erased by Discard', async () => {
    await resolveErrors(device, discardSyncErrors);
    expect(device.getRecord('card', CARD.id)).toBeNull();
    expect(device.select(selectSyncStatus)).toBe('synced');
  });
});

describe('Discard', () => {
  it('returns a refused edit to the server’s version', async () => {
    const device = await startSyncedDevice(server, {records: PROGRAM});
    refuseChanges(() => true);
    await device.dispatch(saveCardWithImages({id: CARD.id, sdText: 'Refused'}));
    await device.sync();
    await resolveErrors(device, discardSyncErrors);
    expect(device.getRecord('card', CARD.id).sdText).toBe('What is it?');
  });

  it('brings the edit that a pull skipped for the refused one', async () => {
    const device = await startSyncedDevice(server, {records: PROGRAM});
    const otherDevice = await startSyncedDevice(server);
    await otherDevice.dispatch(
      saveCardWithImages({id: CARD.id, sdText: 'Accepted'}),
    );
    await otherDevice.sync();
    refuseChanges(() => true);
    jest
      .spyOn(device.network, 'intercept')
      .mockImplementationOnce(async (_request, handle) => {
        await device.dispatch(
          saveCardWithImages({id: CARD.id, sdText: 'Refused'}),
        );
        return handle();
      });
    await device.sync();
    await device.sync();
    await resolveErrors(device, discardSyncErrors);
    expect(device.getRecord('card', CARD.id).sdText).toBe('Accepted');
  });

  it('keeps a child that another device edits during the pull', async () => {
    const device = await startSyncedDevice(server, {records: PROGRAM});
    const otherDevice = await startSyncedDevice(server);
    refuseChanges(() => true);
    await device.dispatch(saveChild({id: CHILD.id, firstName: 'Refused'}));
    await device.sync();
    acceptChanges();
    jest
      .spyOn(device.network, 'intercept')
      .mockImplementationOnce(async (_request, handle) => {
        const {data} = handle();
        await otherDevice.dispatch(saveChild({id: CHILD.id, firstName: 'Mia'}));
        await otherDevice.sync();
        return {
          data: {
            ...data,
            changes: data.changes.filter(({entity}) => entity !== 'child'),
          },
        };
      });
    await resolveErrors(device, discardSyncErrors);
    expect(device.getRecord('child', CHILD.id).firstName).toBe('Mia');
  });

  it('brings back a child whose deletion was refused', async () => {
    const device = await startSyncedDevice(server, {records: PROGRAM});
    refuseChanges(() => true);
    await device.dispatch(deleteChild(CHILD.id));
    await device.sync();
    await resolveErrors(device, discardSyncErrors);
    expect(device.getRecord('card', CARD.id)).toMatchObject({
      childId: CHILD.id,
    });
  });
});

describe('a refused child', () => {
  let device;

  beforeEach(async () => {
    refuseChanges(({id, op}) => id === CHILD.id && op === 'upsert');
    device = await startSyncedDevice(server, {records: PROGRAM});
  });

  it('is listed alone, while their records wait in the outbox', () => {
    expect(device.select(selectSyncErrors)).toMatchObject([
      {change: {entity: 'child'}},
    ]);
    expect(device.select(selectOutboxEntryCount)).toBe(1);
  });

  it('does not hold back another child', async () => {
    await device.dispatch(saveChild(createChild({firstName: 'Theo'})));
    await device.sync();
    expect(server.account.listRecords('child')).toMatchObject([
      {firstName: 'Theo'},
    ]);
  });

  it('is followed by their records once accepted', async () => {
    acceptChanges();
    await resolveErrors(device, retrySyncErrors);
    expect(server.account.listRecords('card')).toMatchObject([{id: CARD.id}]);
  });

  it('leaves nothing waiting after Discard', async () => {
    await resolveErrors(device, discardSyncErrors);
    await device.sync();
    expect(device.getRecord('child', CHILD.id)).toBeNull();
    expect(device.select(selectSyncStatus)).toBe('synced');
  });
});

it('lists more refusals than one transaction can write', async () => {
  refuseChanges(({entity}) => entity === 'trial');
  const device = await startSyncedDevice(server, {
    records: {
      child: [CHILD],
      trial: times(600, () => createTrial({childId: CHILD.id})),
    },
  });
  expect(device.select(selectSyncErrors)).toHaveLength(600);
});
