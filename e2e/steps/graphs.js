const fs = require('node:fs/promises');

const {expect} = require('../support');

const openGraphs = async page => {
  await page.getByRole('tab', {name: 'Graphs'}).click();
  await expect(page.getByRole('button', {name: 'Save graph'})).toBeVisible();
};

/** Opens the select named `label` and chooses `option`. */
const chooseOption = async (page, label, option) => {
  await page.getByRole('button', {name: `${label}: `}).click();
  await page.getByRole('radio', {name: option, exact: true}).click();
};

const chooseCustomStart = async (page, localDate) => {
  await page.getByRole('radio', {name: 'Custom'}).click();
  await page.getByRole('button', {name: 'From: '}).click();
  await page.getByRole('textbox', {name: 'Date'}).fill(localDate);
  await page.getByRole('button', {name: 'Done'}).click();
};

const getSavedGraphs = page =>
  page
    .getByRole('group', {name: 'Saved graphs'})
    .getByRole('button')
    .filter({hasText: '·'});

/** Returns the value cells of the Table view, newest first. */
const getTableValues = page =>
  page.getByRole('table').locator('[role=cell]:last-child');

/** Presses `buttonName` in the open Progress report dialog and resolves to the shared file's text. The preview shares a PDF as its HTML. */
const readSharedFile = async (page, buttonName) => {
  const download = page.waitForEvent('download');
  await page.getByRole('button', {name: buttonName}).click();
  return fs.readFile(await (await download).path(), 'utf8');
};

module.exports = {
  chooseCustomStart,
  chooseOption,
  getSavedGraphs,
  getTableValues,
  openGraphs,
  readSharedFile,
};
