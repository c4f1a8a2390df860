const escapeRegExp = require('lodash/escapeRegExp');

const {expect} = require('../support');

const getChildTile = (page, name) =>
  page.getByRole('button', {
    name: new RegExp(`^${escapeRegExp(name)} (No|\\d+ active) skill`),
  });

/** Starts and ends on Children. `fillFields()` can complete more of the form. */
const addChild = async (page, name, fillFields) => {
  await page.getByRole('button', {name: 'Add child'}).click();
  await page.getByRole('textbox', {name: 'First name'}).fill(name);
  await fillFields?.();
  await page.getByRole('button', {name: 'Save'}).click();
  await expect(getChildTile(page, name)).toBeVisible();
};

/** Starts on Children and ends on the child's Program. */
const openChild = async (page, name) => {
  await getChildTile(page, name).click();
  await expect(page.getByRole('tab', {name: 'Program'})).toBeVisible();
};

module.exports = {addChild, getChildTile, openChild};
