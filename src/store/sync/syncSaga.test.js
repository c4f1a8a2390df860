import {AppState} from 'react-native';

import {saveChild} from '~/store/children/childrenActions';
import {createMemoryServer} from '~testing/createMemoryServer';
import {createChild} from '~testing/factories';
import {waitForState} from '~testing/startApp';
import {startDevice} from '~testing/startDevice';

import {
  selectOutboxEntryCount,
  selectSyncFailureReason,
  selectSyncStatus,
} from './syncSelectors';

const CHILD = createChild();

let server;

beforeEach(() => {
  jest.useFakeTimers();
  server = createMemoryServer();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

const waitForStatus = ({store}, status) =>
  waitForState(store, state => selectSyncStatus(state) === status);

const getServerNames = () =>
  server.account.listRecords('child').map(child => child.firstName);

const startWithUnsentChild = options =>
  startDevice(server, {records: {child: [CHILD]}, ...options});

describe('sync runs', () => {
  it('at start', async () => {
    await waitForStatus(await startWithUnsentChild(), 'synced');
    expect(getServerNames()).toEqual(['Maya']);
  });

  it('after a local change', async () => {
    const device = await startDevice(server);
    await waitForStatus(device, 'synced');
    await device.dispatch(saveChild(CHILD));
    await jest.advanceTimersByTimeAsync(200);
    expect(getServerNames()).toEqual(['Maya']);
  });

  it('on reconnecting', async () => {
    const device = await startWithUnsentChild({isOnline: false});
    await waitForStatus(device, 'offline');
    device.network.isOnline = true;
    device.platform.connectivity.setOnline(true);
    await waitForStatus(device, 'synced');
    expect(getServerNames()).toEqual(['Maya']);
  });

  it('on foregrounding', async () => {
    const device = await startWithUnsentChild({isOnline: false});
    await waitForStatus(device, 'offline');
    device.network.isOnline = true;
    const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;
    onAppStateChange('active');
    await waitForStatus(device, 'synced');
    expect(getServerNames()).toEqual(['Maya']);
  });

  it('on a change notification, so two open devices agree', async () => {
    const device = await startDevice(server, {hasSocket: true});
    await jest.advanceTimersByTimeAsync(0);
    await startWithUnsentChild();
    await jest.advanceTimersByTimeAsync(0);
    expect(device.getRecord('child', CHILD.id).firstName).toBe('Maya');
  });

  it('every minute when the socket is blocked', async () => {
    const device = await startDevice(server, {hasSocket: false});
    await waitForStatus(device, 'synced');
    await startWithUnsentChild();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(device.getRecord('child', CHILD.id).firstName).toBe('Maya');
  });

  it('when connectivity reports offline but the server answers', async () => {
    const device = await startDevice(server);
    device.platform.connectivity.setOnline(false);
    await device.dispatch(saveChild(CHILD));
    await jest.advanceTimersByTimeAsync(200);
    expect(getServerNames()).toEqual(['Maya']);
  });
});

describe('a failed request', () => {
  it.each([
    ['a 408', {status: 408}, 'server_unavailable'],
    ['a 429', {status: 429}, 'server_unavailable'],
    ['a 503', {status: 503}, 'server_unavailable'],
    ['a 413', {status: 413}, 'request_refused'],
    ['a captive portal’s page', {data: '<html>Log in</html>'}, 'offline'],
    ['too few results', {data: {epoch: 'epoch', results: []}}, 'offline'],
  ])('keeps the outbox after %s', async (_name, response, expectedReason) => {
    const device = await startWithUnsentChild({intercept: () => response});
    await expect(device.sync()).rejects.toThrow(expectedReason);
    expect(device.select(selectSyncFailureReason)).toBe(expectedReason);
    expect(device.select(selectOutboxEntryCount)).toBe(1);
  });

  it('is retried after 2, 4, 8, 16, 32 and then 60 seconds', async () => {
    jest.spyOn(Math, 'random').mockReturnValue(0);
    const startTime = Date.now();
    const requestTimesSec = [];
    await startWithUnsentChild({
      intercept: () => {
        requestTimesSec.push((Date.now() - startTime) / 1000);
        return {status: 500};
      },
    });
    await jest.advanceTimersByTimeAsync(190_000);
    expect(requestTimesSec).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
  });

  it('is not retried before its Retry-After, even on reconnecting', async () => {
    const intercept = jest.fn(() => ({
      status: 429,
      headers: {'retry-after': '120'},
    }));
    const device = await startWithUnsentChild({intercept});
    await waitForStatus(device, 'offline');
    device.platform.connectivity.setOnline(true);
    await jest.advanceTimersByTimeAsync(119_000);
    expect(intercept).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(1000);
    expect(intercept).toHaveBeenCalledTimes(2);
  });

  it('opens no socket', async () => {
    const device = await startDevice(server, {isOnline: false});
    const openSocket = jest.spyOn(device.network, 'openSocket');
    await jest.advanceTimersByTimeAsync(60_000);
    expect(openSocket).not.toHaveBeenCalled();
  });
});

it('stores a change while a request hangs', async () => {
  const device = await startDevice(server, {
    intercept: () => new Promise(() => {}),
  });
  await device.dispatch(saveChild(CHILD));
  expect(device.getRecord('child', CHILD.id).firstName).toBe('Maya');
});
