import {saveCardWithImages} from '~/store/media/mediaSlice';
import {
  reopenCard,
  resetCardStatus,
  setCardStatus,
} from '~/store/program/programActions';
import {createMemoryServer} from '~testing/createMemoryServer';
import {startDevice, syncInTurn} from '~testing/startDevice';
import {CARD, PROGRAM} from '~testing/teaching';

const HOUR_MS = 3_600_000;

let tablet;
let phone;

const shiftClock = durationMs => jest.setSystemTime(Date.now() + durationMs);

const setStatus = (device, status) =>
  device.dispatch(setCardStatus({cardId: CARD.id, status}));

const editText = device =>
  device.dispatch(saveCardWithImages({id: CARD.id, sdText: 'Who says moo?'}));

const expectOnBothDevices = fields =>
  expect(
    [tablet, phone].map(device => device.getRecord('card', CARD.id)),
  ).toMatchObject([fields, fields]);

// With fake timers a device syncs only when the test says so.
beforeEach(async () => {
  jest.useFakeTimers();
  const server = createMemoryServer();
  tablet = await startDevice(server, {records: PROGRAM});
  phone = await startDevice(server);
  await syncInTurn(tablet, phone);
  shiftClock(HOUR_MS);
});

afterEach(() => jest.useRealTimers());

describe.each([
  ['tablet', () => syncInTurn(tablet, phone)],
  ['phone', () => syncInTurn(phone, tablet)],
])('when the %s syncs first', (_name, syncBoth) => {
  it('a stale text edit keeps a manual status', async () => {
    await setStatus(tablet, 'mastered');
    shiftClock(HOUR_MS);
    await editText(phone);
    await syncBoth();
    expectOnBothDevices({
      status: 'mastered',
      statusSetBy: 'manual',
      sdText: 'Who says moo?',
    });
  });

  it('a stale text edit keeps a reopening', async () => {
    await setStatus(tablet, 'mastered');
    await syncInTurn(tablet, phone);
    shiftClock(HOUR_MS);
    await tablet.dispatch(reopenCard(CARD.id));
    shiftClock(HOUR_MS);
    await editText(phone);
    await syncBoth();
    expectOnBothDevices({status: 'in_training', sdText: 'Who says moo?'});
  });

  it('the later of two manual statuses wins', async () => {
    await setStatus(tablet, 'mastered');
    shiftClock(HOUR_MS);
    await setStatus(phone, 'acquired');
    await syncBoth();
    expectOnBothDevices({status: 'acquired'});
  });
});

it.each([
  ['a manual status', () => setStatus(phone, 'acquired'), 'acquired'],
  ['a reset', () => phone.dispatch(resetCardStatus(CARD.id)), 'not_started'],
  ['a reopening', () => phone.dispatch(reopenCard(CARD.id)), 'in_training'],
])(
  '%s on a device with a slow clock replaces the manual status that it pulled',
  async (_name, changeStatus, status) => {
    await setStatus(tablet, 'mastered');
    await syncInTurn(tablet, phone);
    shiftClock(-2 * HOUR_MS);
    await changeStatus();
    await syncInTurn(phone, tablet);
    expectOnBothDevices({status});
  },
);
