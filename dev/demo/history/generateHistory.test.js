import {selectOutboxEntryCount} from '~/store/sync/syncSelectors';
import {createMemoryServer} from '~testing/createMemoryServer';
import {startDevice} from '~testing/startDevice';

import {generateHistory, getDaytimeHistoryEnd} from './generateHistory';

const NOW = new Date('2027-01-10T15:00:00.000Z');

const listChanges = options => [...generateHistory({now: NOW, ...options})];

it('repeats for the same options', () => {
  expect(listChanges({dayCount: 3})).toEqual(listChanges({dayCount: 3}));
});

it('has an exact number of trials when regular', () => {
  const changes = listChanges({
    childCount: 3,
    dayCount: 4,
    trialsPerDay: 50,
    isRegular: true,
  });
  expect(changes.filter(({entity}) => entity === 'trial')).toHaveLength(600);
});

it('has no record after now', () => {
  const changes = listChanges({dayCount: 2});
  expect(changes.filter(change => new Date(change.updatedAt) > NOW)).toEqual(
    [],
  );
});

it.each([0, 4, 9, 11, 23])(
  'has only daytime sessions when generated at %i:30',
  hour => {
    const now = getDaytimeHistoryEnd(new Date(2027, 0, 10, hour, 30));
    const startHours = listChanges({now, dayCount: 2})
      .filter(({entity}) => entity === 'session')
      .map(({payload}) => new Date(payload.startedAt).getHours());
    expect(Math.min(...startHours)).toBeGreaterThanOrEqual(8);
  },
);

it('has the statuses that a device computes from it', async () => {
  const server = createMemoryServer();
  server.account.push(listChanges());
  const device = await startDevice(server);
  await device.sync();
  expect(device.select(selectOutboxEntryCount)).toBe(0);
  expect(server.requests.map(({route}) => route)).not.toContain('POST /sync');
});
