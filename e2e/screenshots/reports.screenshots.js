const {openChild} = require('../steps/children');
const {
  chooseReportDate,
  getDateButton,
  getEmailButton,
  getEventRows,
  openReports,
} = require('../steps/reports');
const {
  addSessionRecords,
  createProgramRecords,
  createSeedTime,
  factories,
  getPastDate,
} = require('../steps/seed');
const {getButton} = require('../steps/session');
const {openSeededProgram} = require('../steps/sessionProgram');
const {signInToDemo} = require('../steps/sync');
const {
  createUniqueEmail,
  expect,
  goOffline,
  goOnline,
  test,
  waitForMessage,
} = require('../support');
const {captureScreen} = require('./capture');

const LONG_TEXT =
  'Pushed the whole tray of picture cards off the table and crawled underneath it, refusing to come out';

const closeDialog = page => getButton(page, 'Close').last().click();

const fillRecipients = (page, text) =>
  page.getByRole('textbox', {name: 'Report recipients'}).fill(text);

test('Reports and the email', async ({page, email}) => {
  const recipient = createUniqueEmail('supervisor');
  await signInToDemo(page, email, {dayCount: 10});
  await openChild(page, 'Maya');
  await openReports(page);
  await expect(getEventRows(page).first()).toBeAttached();
  await captureScreen(page, 'reports');

  await getDateButton(page).click();
  await captureScreen(page, 'reports-date');
  await closeDialog(page);

  await getEventRows(page).first().click();
  await captureScreen(page, 'reports-edit-trial');
  await page.getByRole('button', {name: 'Delete'}).click();
  await captureScreen(page, 'reports-delete-trial');
  await page.getByRole('button', {name: 'Cancel'}).click();
  await closeDialog(page);
  await captureScreen(page, 'reports-events');

  await page.getByRole('button', {name: /^(Add|Edit) recipients$/}).click();
  await fillRecipients(page, recipient);
  await getButton(page, 'Save').click();
  await goOffline(page);
  await getEmailButton(page).click();
  await captureScreen(page, 'reports-send');
  await getButton(page, 'Send').click();
  await page
    .getByRole('button', {name: /\d+ of \d+$/})
    .first()
    .click();
  await expect(page.getByText('back online')).toBeVisible();
  await captureScreen(page, 'reports-pending');

  await goOnline(page);
  await expect(page.getByText('Sent to 1 person')).toBeVisible();
  await getEmailButton(page).click();
  await captureScreen(page, 'reports-send-again');

  const {html} = await waitForMessage(recipient);
  await page.goto('about:blank');
  await page.setContent(html);
  await captureScreen(page, 'report-email');
  await page
    .getByRole('heading', {name: 'Every event'})
    .evaluate(heading => heading.scrollIntoView({block: 'center'}));
  await captureScreen(page, 'report-email-events');
});

test('Reports with long text, empty and failed', async ({page, email}) => {
  const date = getPastDate(2);
  const records = createProgramRecords();
  const session = addSessionRecords(records, date, [{}, {prompt: 'model'}]);
  Object.assign(session, {notes: LONG_TEXT, instructorName: 'Alexandrina W.'});
  records.card[0].targetResponse = LONG_TEXT;
  records.abcEvent = [
    factories.createAbcEvent({
      childId: session.childId,
      behavior: LONG_TEXT,
      durationSec: 95,
      ...createSeedTime(date, 600),
    }),
  ];
  await openSeededProgram(page, email, records);
  await openReports(page);
  await expect(page.getByRole('button', {name: /^See /})).toBeVisible();
  await captureScreen(page, 'reports-empty');

  await chooseReportDate(page, date);
  await getEventRows(page).last().click();
  await captureScreen(page, 'reports-edit-behavior');
  await closeDialog(page);
  await captureScreen(page, 'reports-long-text');

  await getEmailButton(page).click();
  await fillRecipients(page, 'ann@example');
  await page.getByRole('button', {name: 'Save and send'}).click();
  await expect(page.getByText('isn’t an email address')).toBeVisible();
  await captureScreen(page, 'reports-recipients');

  await page.route('**/reports/send', route =>
    route.continue({postData: '{"events": null}'}),
  );
  await fillRecipients(page, 'ann@example.com');
  await page.getByRole('button', {name: 'Save and send'}).click();
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await captureScreen(page, 'reports-failed');
});
