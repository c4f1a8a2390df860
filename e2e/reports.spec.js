const {format, parseISO} = require('date-fns');

const {getTableValues, openGraphs} = require('./steps/graphs');
const {
  chooseReportDate,
  emailReport,
  getEmailButton,
  getEventRows,
  getTotal,
  openReports,
  readEmailSection,
} = require('./steps/reports');
const {
  addSessionRecords,
  createProgramRecords,
  createSeedTime,
  factories,
  getPastDate,
} = require('./steps/seed');
const {getButton} = require('./steps/session');
const {openSeededProgram} = require('./steps/sessionProgram');
const {createUniqueEmail, expect, test, waitForMessage} = require('./support');

const DATE = getPastDate(2);

const createDayRecords = (trialCount, childFields) => {
  const records = createProgramRecords(childFields);
  addSessionRecords(records, DATE, Array(trialCount).fill({}));
  return records;
};

const openDay = async (page, email, records) => {
  await openSeededProgram(page, email, records);
  await openReports(page);
  await chooseReportDate(page, DATE);
};

test('an edited trial changes the totals and the graph', async ({
  page,
  email,
}) => {
  await openDay(page, email, createDayRecords(4));

  await getEventRows(page).first().click();
  await page.getByRole('radio', {name: 'Incorrect'}).click();
  await getButton(page, 'Save').click();

  await expect(getTotal(page, '75% Independent')).toBeVisible();
  await openGraphs(page);
  await page.getByRole('radio', {name: 'Table'}).click();
  await expect(getTableValues(page)).toHaveText(['75% · 3 of 4']);
});

test('edits and then deletes a behavior event', async ({page, email}) => {
  const records = createDayRecords(1);
  records.abcEvent = [
    factories.createAbcEvent({
      childId: records.child[0].id,
      ...createSeedTime(DATE, 600),
    }),
  ];
  await openDay(page, email, records);

  await page.getByRole('button', {name: 'Throwing · Mild'}).click();
  await page.getByRole('radio', {name: 'Severe'}).click();
  await getButton(page, 'Save').click();
  await page.getByRole('button', {name: 'Throwing · Severe'}).click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete').last().click();

  await expect(getTotal(page, '0 Behavior events')).toBeVisible();
});

test('asks for recipients and sends to a pasted list', async ({
  page,
  email,
}) => {
  const recipients = [createUniqueEmail('ann'), createUniqueEmail('bo')];
  await openDay(page, email, createDayRecords(1));

  await getEmailButton(page).click();
  await page
    .getByRole('textbox', {name: 'Report recipients'})
    .fill(`Ann <${recipients[0].toUpperCase()}>; ${recipients[1]}`);
  await getButton(page, 'Save and send').click();

  for (const recipient of recipients) {
    expect((await waitForMessage(recipient)).subject).toContain('Maya’s');
  }
  await expect(page.getByText('Sent to 2 people')).toBeVisible();
});

test('names the date and recipients before sending, and Cancel sends nothing', async ({
  page,
  email,
}) => {
  const recipient = createUniqueEmail();
  await openDay(
    page,
    email,
    createDayRecords(1, {reportRecipients: [recipient]}),
  );

  await getEmailButton(page).click();
  await expect(page.getByRole('dialog')).toContainText(
    `Maya’s report for ${format(parseISO(DATE), 'MMM d')}`,
  );
  await expect(page.getByRole('dialog')).toContainText(recipient);
  await getButton(page, 'Cancel').click();

  await expect(
    page.getByText(`This report goes to ${recipient}.`),
  ).toBeVisible();
});

test('Retry sends a refused report', async ({page, email}) => {
  const reportRecipients = [createUniqueEmail()];
  await openDay(page, email, createDayRecords(1, {reportRecipients}));
  await page.route(
    '**/reports/send',
    route => route.continue({postData: '{}'}),
    {times: 1},
  );
  await emailReport(page);
  await expect(page.getByText('Not sent')).toBeVisible();

  await getButton(page, 'Retry').click();

  await expect(page.getByText('Sent to 1 person')).toBeVisible();
});

test('a day of 1,000 trials renders in part and is emailed whole', async ({
  page,
  email,
}) => {
  const recipient = createUniqueEmail();
  await openDay(
    page,
    email,
    createDayRecords(1000, {reportRecipients: [recipient]}),
  );
  await expect(getTotal(page, '1,000 Trials in 1 session')).toBeVisible();

  await emailReport(page);

  const lines = readEmailSection(
    await waitForMessage(recipient),
    'EVERY EVENT',
  );
  expect(lines.filter(line => line.includes('· Correct'))).toHaveLength(1000);
  expect(await getEventRows(page).count()).toBeLessThan(100);
});
