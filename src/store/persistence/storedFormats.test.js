import mapValues from 'lodash/mapValues';

import {selectAggregates} from '~/store/history/historySelectors';
import {historyRequested} from '~/store/history/historySlice';
import {selectChildren, selectProgram} from '~/store/records/recordsSelectors';
import {finishInterruptedSession} from '~/store/session/sessionActions';
import {selectSyncErrors} from '~/store/sync/syncSelectors';
import {createMemoryServer} from '~testing/createMemoryServer';
import {
  createSignedInPlatform,
  TEST_CREDENTIALS,
  waitForState,
} from '~testing/startApp';
import {startDevice} from '~testing/startDevice';

import {openAccountStorage} from './deviceStorage';
import schemaVersion1 from './fixtures/schemaVersion1.json';

// A fixture is a store that a released version wrote. Never edit one: add a migration.
describe.each([[1, schemaVersion1]])(
  'a store of schema version %i',
  (_version, fixture) => {
    let server;
    let device;
    let childId;

    beforeEach(async () => {
      const platform = await createSignedInPlatform();
      await openAccountStorage(platform, TEST_CREDENTIALS.account.id).setMany(
        mapValues(fixture, value => JSON.stringify(value)),
      );
      server = createMemoryServer();
      device = await startDevice(server, {platform, isOnline: false});
      childId = device.select(selectChildren)[0].id;
    });

    it('opens with its program', () => {
      expect(
        device.select(state => selectProgram(state, childId)),
      ).toMatchObject([
        {
          skill: {name: 'Farm animals'},
          cards: [{targetResponse: 'Cow', status: 'in_training'}],
        },
      ]);
    });

    it('opens with its history', async () => {
      device.dispatch(historyRequested(childId));
      await waitForState(device.store, state =>
        selectAggregates(state, childId),
      );
      expect(
        device.select(state => selectAggregates(state, childId)),
      ).toMatchObject([
        {localDate: '2027-01-08', totalTrialCount: 2, reinforcerCount: 1},
        {localDate: '2027-01-09', totalTrialCount: 1, reinforcerCount: 0},
      ]);
    });

    it('opens with its sync error', () => {
      expect(device.select(selectSyncErrors)).toMatchObject([
        {change: {entity: 'card'}},
      ]);
    });

    it('can finish its interrupted session', async () => {
      await device.dispatch(finishInterruptedSession());
      expect(await device.readEvents('session')).toMatchObject([
        {endedAt: expect.stringMatching(/^2027-01-08/)},
        {endedAt: expect.stringMatching(/^2027-01-09/)},
      ]);
    });

    it('sends all of its trials to an empty server', async () => {
      device.network.isOnline = true;
      await device.sync();
      const trials = server.account.listRecords('trial');
      expect(trials.map(trial => trial.result).sort()).toEqual([
        'correct',
        'incorrect',
        'no_response',
      ]);
    });
  },
);
