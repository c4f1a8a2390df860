import fc from 'fast-check';
import sortBy from 'lodash/sortBy';

import {computeDayAggregate} from '~/services/dayAggregate';
import {endSession, undoTrial} from '~/store/session/sessionActions';
import {ACTIVE_SESSION_KEY} from '~/store/session/sessionKeys';
import {selectValue} from '~/store/values/valuesSlice';
import {createMemoryServer} from '~testing/createMemoryServer';
import {FaultyDevice} from '~testing/FaultyDevice';
import {readStoredValues, startDevice} from '~testing/startDevice';
import {
  CARD,
  PROGRAM,
  startCardSession,
  recordCardTrial,
} from '~testing/teaching';

import {selectSyncStatus} from './syncSelectors';
import {syncRequested} from './syncSlice';

const CASE_COUNT = Number(process.env.PROPERTY_CASE_COUNT ?? 100);
const SEED = 20270110;
const TIMEOUT_PER_CASE_MS = 1000;
const HOUR_MS = 3_600_000;

const createStep = (type, weight, fields = {}) => ({
  weight,
  arbitrary: fc.record({
    type: fc.constant(type),
    deviceIndex: fc.nat(1),
    ...fields,
  }),
});

const stepsArbitrary = fc.array(
  fc.oneof(
    createStep('tap', 10, {
      result: fc.constantFrom('correct', 'correct', 'incorrect'),
    }),
    createStep('undo', 3),
    createStep('endSession', 2),
    createStep('sync', 4),
    createStep('syncInBackground', 3),
    createStep('storageFault', 5, {
      fault: fc.constantFrom('fail', 'killBefore', 'killAfter'),
      writeCount: fc.nat(4),
    }),
    createStep('loseResponse', 2, {requestCount: fc.nat(2)}),
    createStep('relaunch', 1),
    createStep('advanceClock', 1),
  ),
  {maxLength: 60, size: 'max'},
);

const hasActiveSession = device =>
  device.select(state => selectValue(state, ACTIVE_SESSION_KEY)) !== null;

/**
 * `model.keptIds` are the confirmed trials and `model.undoneIds` the confirmed undos.
 * A command cut short by a kill may or may not be stored: its trial is in neither set, and counts in `uncertainCount`.
 */
const STEP_HANDLERS = {
  tap: async (faultyDevice, {result}, model) => {
    if (!hasActiveSession(faultyDevice.device)) {
      await faultyDevice.run(startCardSession);
    }
    const outcome = await faultyDevice.run(device =>
      recordCardTrial(device, result),
    );
    if (outcome.status === 'confirmed') {
      model.keptIds.add(outcome.value.trial.id);
    }
    model.uncertainCount += outcome.status === 'killed' ? 1 : 0;
    model.receipts.set(faultyDevice, outcome.value);
  },
  undo: async (faultyDevice, _step, model) => {
    const receipt = model.receipts.get(faultyDevice);
    model.receipts.delete(faultyDevice);
    if (!receipt) {
      return;
    }
    const {status} = await faultyDevice.run(device =>
      device.dispatch(undoTrial(receipt)),
    );
    if (status !== 'failed') {
      model.keptIds.delete(receipt.trial.id);
    }
    if (status === 'confirmed') {
      model.undoneIds.add(receipt.trial.id);
    }
    model.uncertainCount += status === 'killed' ? 1 : 0;
  },
  endSession: async (faultyDevice, _step, model) => {
    model.receipts.delete(faultyDevice);
    await faultyDevice.run(device => device.dispatch(endSession()));
  },
  sync: faultyDevice => faultyDevice.run(device => device.sync()),
  syncInBackground: faultyDevice =>
    faultyDevice.device.dispatch(syncRequested()),
  storageFault: (faultyDevice, step) => faultyDevice.scheduleStorageFault(step),
  loseResponse: (faultyDevice, step) => faultyDevice.scheduleLostResponse(step),
  relaunch: faultyDevice => faultyDevice.relaunch(),
  advanceClock: () => jest.setSystemTime(Date.now() + 13 * HOUR_MS),
};

const runSteps = async steps => {
  // Recorded mock calls would keep every earlier case's stores in memory.
  jest.clearAllMocks();
  jest.setSystemTime(new Date('2027-01-10T09:00:00Z'));
  const server = createMemoryServer({pageSize: 5});
  const firstDevice = await startDevice(server, {records: PROGRAM});
  await firstDevice.sync();
  firstDevice.stop();
  const faultyDevices = [
    await FaultyDevice.start(server),
    await FaultyDevice.start(server),
  ];
  const model = {
    keptIds: new Set(),
    undoneIds: new Set(),
    uncertainCount: 0,
    receipts: new Map(),
  };

  for (const step of steps) {
    await STEP_HANDLERS[step.type](
      faultyDevices[step.deviceIndex],
      step,
      model,
    );
  }
  for (const faultyDevice of [
    ...faultyDevices,
    ...faultyDevices,
    ...faultyDevices,
  ]) {
    faultyDevice.clearFaults();
    await faultyDevice.relaunch();
    await faultyDevice.device.sync();
  }
  return {server, model, devices: faultyDevices.map(({device}) => device)};
};

const checkOutcome = async ({server, model, devices}) => {
  const serverTrials = sortBy(server.account.listRecords('trial'), 'id');
  const serverIds = serverTrials.map(trial => trial.id);
  expect(serverIds).toEqual(expect.arrayContaining([...model.keptIds]));
  expect(serverIds.filter(id => model.undoneIds.has(id))).toEqual([]);
  expect(serverIds.length).toBeLessThanOrEqual(
    model.keptIds.size + model.uncertainCount,
  );

  for (const device of devices) {
    const days = await readStoredValues(device.storage, 'day/');
    expect(sortBy(await device.readEvents('trial'), 'id')).toEqual(
      serverTrials,
    );
    expect(await readStoredValues(device.storage, 'aggregate/')).toEqual(
      days.map(computeDayAggregate),
    );
    expect([device.getRecord('card', CARD.id)]).toEqual(
      server.account.listRecords('card'),
    );
    expect(device.select(selectSyncStatus)).toBe('synced');
    device.stop();
  }
};

// With fake timers, only the steps start a sync, so a seed always gives the same run.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it(
  'loses and doubles no confirmed trial through kills, failed writes and lost responses',
  () =>
    fc.assert(
      fc.asyncProperty(stepsArbitrary, async steps =>
        checkOutcome(await runSteps(steps)),
      ),
      {seed: SEED, numRuns: CASE_COUNT},
    ),
  CASE_COUNT * TIMEOUT_PER_CASE_MS,
);
