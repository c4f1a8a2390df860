const {
  emailReport,
  getEventRows,
  openReports,
  readEmailSection,
} = require('../steps/reports');
const {createProgramRecords} = require('../steps/seed');
const {
  endSession,
  expectTrialCount,
  getUndoButton,
  recordReinforcer,
  recordTrial,
  startSession,
} = require('../steps/session');
const {openSeededProgram} = require('../steps/sessionProgram');
const {
  createUniqueEmail,
  expect,
  goOffline,
  goOnline,
  listMessages,
  test,
  waitForMessage,
} = require('../support');

const openNewChild = async (page, email, childFields) => {
  await openSeededProgram(page, email, createProgramRecords(childFields));
};

const runSession = async (page, results) => {
  await startSession(page);
  for (const result of results) {
    await recordTrial(page, result);
  }
  await endSession(page);
};

test('acceptance check 4: Undo', async ({page, email}) => {
  await openNewChild(page, email);
  await startSession(page);
  await recordTrial(page, 'Correct');
  await recordTrial(page, 'Incorrect');

  await getUndoButton(page).click();
  await expectTrialCount(page, 1);
  await endSession(page);

  await openReports(page);
  await expect(getEventRows(page)).toHaveText([/Cow · Correct/]);
});

test('acceptance check 5: Auto acquired, in the report', async ({
  page,
  email,
}) => {
  await openNewChild(page, email);

  await runSession(page, Array(4).fill('Correct'));
  await runSession(page, Array(4).fill('Correct'));

  await openReports(page);
  await expect(page.getByText(/^Cow is now/)).toHaveText([
    'Cow is now in training',
    'Cow is now acquired',
  ]);
});

test('acceptance check 10: Offline report', async ({page, email}) => {
  const recipient = createUniqueEmail('supervisor');
  await openNewChild(page, email, {reportRecipients: [recipient]});
  await goOffline(page);
  await startSession(page);
  await recordTrial(page, 'Correct', {prompt: 'Verbal'});
  await recordReinforcer(page, 'Bubbles');
  await recordTrial(page, 'No response');
  await endSession(page);
  await openReports(page);

  await emailReport(page);
  await expect(page.getByText('Pending send')).toBeVisible();
  expect(await listMessages(recipient)).toEqual([]);

  await goOnline(page);
  const message = await waitForMessage(recipient);
  await expect(page.getByText('Sent', {exact: true})).toBeVisible();
  expect(readEmailSection(message, 'EVERY EVENT')).toEqual(
    [
      'Teaching session',
      'Cow · Correct (Farm animals · Verbal prompt)',
      'Cow is now in training',
      'Bubbles (Reinforcer)',
      'Cow · No response (Farm animals · Independent)',
    ].map(text => expect.stringContaining(text)),
  );
});
