const {expect} = require('../support');
const {getButton} = require('./session');

const getEmailButton = page => page.getByRole('button', {name: 'Email report'});

/** Sends the shown day's first email to the child's saved recipients. */
const emailReport = async page => {
  await getEmailButton(page).click();
  await getButton(page, 'Send').click();
};

const openReports = async page => {
  await page.getByRole('tab', {name: 'Reports'}).click();
  await expect(getEmailButton(page)).toBeVisible();
};

const getDateButton = page =>
  page.getByRole('button', {name: 'Choose a day: '});

const chooseReportDate = async (page, localDate) => {
  await getDateButton(page).click();
  await page.getByRole('textbox', {name: 'Date'}).fill(localDate);
  await page.getByRole('button', {name: 'Done'}).click();
};

/** Returns the rendered trial, reinforcer and behavior rows. */
const getEventRows = page =>
  page.getByRole('button', {name: /\d+:\d\d:\d\d [AP]M/});

/** Returns the total whose `name` is, for example, "76% Independent". */
const getTotal = (page, name) => page.getByRole('group', {name, exact: true});

/** Returns the lines under `heading`, such as "TOTALS", in the plain text of a report `message`. */
const readEmailSection = (message, heading) =>
  message.text.split(`${heading}\n`)[1].split('\n\n')[0].split('\n');

module.exports = {
  chooseReportDate,
  emailReport,
  getDateButton,
  getEmailButton,
  getEventRows,
  getTotal,
  openReports,
  readEmailSection,
};
