const escapeRegExp = require('lodash/escapeRegExp');

const {expect, signIn} = require('../support');
const {addChild, openChild} = require('./children');
const {getButton} = require('./session');

// What follows the name in a skill tile, a library tile or a card row.
const DETAILS = /\d+ |No cards|In |Not started|Acquired|Mastered|Needs review/;

const getNamedButton = (page, name) =>
  page.getByRole('button', {
    name: new RegExp(`^${escapeRegExp(name)} (${DETAILS.source})`),
  });

const searchLibrary = (page, query) =>
  page.getByRole('textbox', {name: 'Search skills and cards'}).fill(query);

/** Starts and ends on Program. */
const addLibrarySkill = async (page, name) => {
  await getButton(page, 'Add from library').click();
  await searchLibrary(page, name);
  await getNamedButton(page, name).click();
  await page.getByRole('button', {name: /^Add \d+ cards$/}).click();
  await expect(getNamedButton(page, name)).toHaveAccessibleName(/program$/);
  await getButton(page, 'Back').click();
  await expect(getNamedButton(page, name)).toHaveAccessibleName(/not started$/);
};

/** Starts on Program and ends on the skill's cards. */
const openSkill = async (page, name) => {
  await getNamedButton(page, name).click();
  await expect(page.getByRole('button', {name: 'Edit skill'})).toBeVisible();
};

const openCardMenu = async (page, label) => {
  await getNamedButton(page, label).click();
  await expect(page.getByRole('button', {name: 'Edit card'})).toBeVisible();
};

/** Starts and ends on the skill's cards. `status` is a label such as "Mastered". */
const setCardStatus = async (page, label, status) => {
  await openCardMenu(page, label);
  const option = page.getByRole('radio', {name: status, exact: true});
  await option.click();
  await expect(option).toBeChecked();
  await getButton(page, 'Close').click();
};

/** Starts signed out and ends on the empty Program of a new child, Maya. */
const openNewProgram = async (page, email) => {
  await signIn(page, email);
  await addChild(page, 'Maya');
  await openChild(page, 'Maya');
};

module.exports = {
  addLibrarySkill,
  getNamedButton,
  openCardMenu,
  openNewProgram,
  openSkill,
  searchLibrary,
  setCardStatus,
};
