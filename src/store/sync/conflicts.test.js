import {deleteChild, saveChild} from '~/store/children/childrenActions';
import {saveCardWithImages} from '~/store/media/mediaSlice';
import {archiveCard, setCardStatus} from '~/store/program/programActions';
import {undoTrial} from '~/store/session/sessionActions';
import {createMemoryServer} from '~testing/createMemoryServer';
import {startSyncedDevice, syncInTurn} from '~testing/startDevice';
import {
  CARD,
  CHILD,
  PROGRAM,
  runCountedSession,
  startCardSession,
  recordCardTrial,
} from '~testing/teaching';

import {selectSyncStatus} from './syncSelectors';

let server;
let tablet;
let phone;

// With fake timers a device syncs only when the test says so.
beforeEach(async () => {
  jest.useFakeTimers();
  server = createMemoryServer();
  tablet = await startSyncedDevice(server, {records: PROGRAM});
  phone = await startSyncedDevice(server);
  jest.setSystemTime(Date.now() + 1000);
});

afterEach(() => jest.useRealTimers());

const getCards = () =>
  [tablet, phone].map(device => device.getRecord('card', CARD.id));

const acquireCard = async device => {
  await runCountedSession(device);
  jest.setSystemTime(Date.now() + 1000);
  await runCountedSession(device);
};

describe.each([
  ['tablet', () => syncInTurn(tablet, phone)],
  ['phone', () => syncInTurn(phone, tablet)],
])('when the %s syncs first', (_name, syncBoth) => {
  it('the later edit wins', async () => {
    await tablet.dispatch(saveChild({id: CHILD.id, firstName: 'Mia'}));
    jest.setSystemTime(Date.now() + 1000);
    await phone.dispatch(saveChild({id: CHILD.id, firstName: 'May'}));
    await syncBoth();
    expect(
      [tablet, phone].map(
        device => device.getRecord('child', CHILD.id).firstName,
      ),
    ).toEqual(['May', 'May']);
  });

  it('a manual override beats a later automatic promotion', async () => {
    await phone.dispatch(
      setCardStatus({cardId: CARD.id, status: 'in_training'}),
    );
    await acquireCard(tablet);
    await syncBoth();
    const expectedCard = {status: 'in_training', statusSetBy: 'manual'};
    expect(getCards()).toMatchObject([expectedCard, expectedCard]);
  });

  it('a stale text edit keeps earned mastery, logged once', async () => {
    await acquireCard(tablet);
    await phone.dispatch(
      saveCardWithImages({id: CARD.id, sdText: 'Who says moo?'}),
    );
    await syncBoth();
    const expectedCard = {status: 'acquired', sdText: 'Who says moo?'};
    expect(getCards()).toMatchObject([expectedCard, expectedCard]);
    expect(
      server.account.listRecords('statusChange').map(({toStatus}) => toStatus),
    ).toEqual(['in_training', 'acquired']);
  });

  it('a stale text edit does not revive an archived card', async () => {
    await tablet.dispatch(archiveCard(CARD.id));
    jest.setSystemTime(Date.now() + 1000);
    await phone.dispatch(
      saveCardWithImages({id: CARD.id, sdText: 'Who says moo?'}),
    );
    await syncBoth();
    const expectedCard = {archivedAt: expect.any(String)};
    expect(getCards()).toMatchObject([expectedCard, expectedCard]);
  });

  it('sessions on two devices add up to one promotion', async () => {
    await runCountedSession(tablet);
    await runCountedSession(phone);
    await syncBoth();
    expect(getCards()).toMatchObject([
      {status: 'acquired'},
      {status: 'acquired'},
    ]);
    expect(
      server.account
        .listRecords('statusChange')
        .filter(({toStatus}) => toStatus === 'acquired'),
    ).toHaveLength(1);
  });

  it('a deleted child takes the other device’s late trials along', async () => {
    await tablet.dispatch(deleteChild(CHILD.id));
    await runCountedSession(phone);
    await syncBoth();
    expect(phone.getRecord('child', CHILD.id)).toBeNull();
    expect(await phone.readEvents('trial')).toEqual([]);
    expect(phone.select(selectSyncStatus)).toBe('synced');
  });
});

describe('a trial that was pushed and then undone', () => {
  beforeEach(async () => {
    await startCardSession(tablet);
    const receipt = await recordCardTrial(tablet);
    await tablet.sync();
    await phone.sync();
    await tablet.dispatch(undoTrial(receipt));
    await tablet.sync();
  });

  it('stays deleted on its device', async () => {
    expect(await tablet.readEvents('trial')).toEqual([]);
  });

  it('leaves a device that had pulled it', async () => {
    await phone.sync();
    expect(await phone.readEvents('trial')).toEqual([]);
  });

  it('does not reach a new device', async () => {
    const device = await startSyncedDevice(server);
    expect(await device.readEvents('trial')).toEqual([]);
  });
});

it('keeps an edit made while an older version is being pulled', async () => {
  await phone.dispatch(saveChild({id: CHILD.id, firstName: 'Older'}));
  await phone.sync();
  jest.setSystemTime(Date.now() + 1000);
  tablet.network.intercept = async (_request, handle) => {
    const response = handle();
    await tablet.dispatch(saveChild({id: CHILD.id, firstName: 'Newer'}));
    return response;
  };
  await tablet.sync();
  expect(tablet.getRecord('child', CHILD.id).firstName).toBe('Newer');
});
