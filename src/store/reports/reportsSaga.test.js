import {saveChild} from '~/store/children/childrenActions';
import {createUpsertChange} from '~/store/persistence/entities';
import {createMemoryServer} from '~testing/createMemoryServer';
import {createChild, createTrial} from '~testing/factories';
import {waitForState} from '~testing/startApp';
import {startDevice} from '~testing/startDevice';

import {deleteEvent, sendReport} from './reportsActions';
import {selectReportSend} from './reportsSelectors';

const DATE = '2027-01-10';
const ROUTE = 'POST /reports/send';
const MAX_BACKOFF_MS = 60_000;

const child = createChild({reportRecipients: ['ann@example.com']});
const trials = [0, 1].map(() => createTrial({childId: child.id}));
const REPORT = {childId: child.id, date: DATE};

let server;

const writeReportSend = (id, status) => {
  const now = new Date().toISOString();
  const record = {...REPORT, id, status, createdAt: now, updatedAt: now};
  server.account.push([createUpsertChange('reportSend', record)]);
};

const acceptReport = ({body}) => {
  writeReportSend(body.id, 'pending');
  return {data: {status: 'pending'}};
};

const respondOnce = response =>
  server.addRoute(
    ROUTE,
    jest.fn(acceptReport).mockImplementationOnce(() => response),
  );

const listPostedBodies = () =>
  server.requests.filter(({route}) => route === ROUTE).map(({body}) => body);

const getReportSend = device =>
  device.select(state => selectReportSend(state, child.id, DATE));

const startReportDevice = options =>
  startDevice(server, {records: {child: [child], trial: trials}, ...options});

const waitForAcceptance = device =>
  waitForState(device.store, () => !getReportSend(device).isLocal);

const waitForStatus = (device, status) =>
  waitForState(device.store, () => getReportSend(device).status === status);

const sendAcceptedReport = async device => {
  await device.dispatch(sendReport(REPORT));
  await waitForAcceptance(device);
  return getReportSend(device).id;
};

beforeEach(() => {
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
  server = createMemoryServer();
  server.addRoute(ROUTE, acceptReport);
});

afterEach(() => jest.useRealTimers());

describe('sendReport', () => {
  it('pushes the recipients before it posts', async () => {
    server.addRoute(ROUTE, request => {
      request.body.recipients = server.account
        .listRecords('child')
        .flatMap(record => record.reportRecipients);
      return acceptReport(request);
    });
    const device = await startReportDevice();
    await device.dispatch(
      saveChild({id: child.id, reportRecipients: ['bo@example.com']}),
    );

    await sendAcceptedReport(device);

    expect(listPostedBodies()).toMatchObject([
      {recipients: ['bo@example.com']},
    ]);
  });

  it('stays pending offline and is posted after a relaunch', async () => {
    const device = await startReportDevice({isOnline: false});
    await device.dispatch(sendReport(REPORT));
    const {id, status} = getReportSend(device);
    device.stop();

    await waitForAcceptance(
      await startDevice(server, {platform: device.platform}),
    );

    expect(status).toBe('pending');
    expect(listPostedBodies()).toMatchObject([{...REPORT, id}]);
  });

  it('includes a correction made while it waited', async () => {
    const device = await startReportDevice({isOnline: false});
    await device.dispatch(sendReport(REPORT));
    await device.dispatch(deleteEvent({...trials[0], entity: 'trial'}));

    device.network.isOnline = true;
    await device.sync();
    await waitForAcceptance(device);

    expect(listPostedBodies()[0].events).toHaveLength(1);
  });

  it('reuses the id of a pending report', async () => {
    const device = await startReportDevice();
    const firstId = await sendAcceptedReport(device);

    expect(await sendAcceptedReport(device)).toBe(firstId);
  });

  it('uses a new id after a sent report', async () => {
    const device = await startReportDevice();
    const firstId = await sendAcceptedReport(device);
    writeReportSend(firstId, 'sent');
    await device.sync();

    await device.dispatch(sendReport(REPORT));

    expect(getReportSend(device).id).not.toBe(firstId);
  });

  it.each([
    ['a server error', {status: 503}],
    ['a captive portal’s page', {data: '<html>'}],
  ])('repeats the same request after %s', async (_name, response) => {
    respondOnce(response);
    const device = await startReportDevice();
    await device.dispatch(sendReport(REPORT));

    await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

    const [firstBody] = listPostedBodies();
    expect(listPostedBodies()).toEqual([firstBody, firstBody]);
  });

  it('waits for Retry-After', async () => {
    respondOnce({status: 429, headers: {'retry-after': '600'}});
    const device = await startReportDevice();
    await device.dispatch(sendReport(REPORT));

    await jest.advanceTimersByTimeAsync(599_000);
    expect(listPostedBodies()).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(2000);
    expect(listPostedBodies()).toHaveLength(2);
  });

  it('shows a refusal as failed', async () => {
    respondOnce({status: 422, data: {error: {code: 'no_recipients'}}});
    const device = await startReportDevice();

    await device.dispatch(sendReport(REPORT));
    await waitForStatus(device, 'failed');

    expect(getReportSend(device).lastError).toBe('no_recipients');
  });

  it('posts nothing while the server refuses the edited recipients', async () => {
    const device = await startReportDevice();
    await device.sync();
    server.account.getRefusal = () => ({code: 'validation_failed'});
    await device.dispatch(saveChild({id: child.id, reportRecipients: ['b@c']}));

    await device.dispatch(sendReport(REPORT));
    await waitForStatus(device, 'failed');

    expect(listPostedBodies()).toEqual([]);
  });
});

describe('a pending report', () => {
  it('is polled without a socket', async () => {
    const device = await startReportDevice();
    writeReportSend(await sendAcceptedReport(device), 'sent');

    await jest.advanceTimersByTimeAsync(1000);

    expect(getReportSend(device).status).toBe('sent');
  });

  it('is polled after a relaunch', async () => {
    const device = await startReportDevice();
    const id = await sendAcceptedReport(device);
    device.stop();
    const relaunched = await startDevice(server, {platform: device.platform});
    await jest.advanceTimersByTimeAsync(0);
    writeReportSend(id, 'sent');

    await jest.advanceTimersByTimeAsync(1000);

    expect(getReportSend(relaunched).status).toBe('sent');
  });

  it('is posted again to a server restored from an older backup', async () => {
    const device = await startReportDevice();
    await device.sync();
    const restoreBackup = server.account.createBackup();
    const id = await sendAcceptedReport(device);

    restoreBackup();
    await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

    expect(server.account.listRecords('reportSend')).toMatchObject([{id}]);
  });
});
