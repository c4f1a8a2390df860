const {expect} = require('../support');
const {
  addLibrarySkill,
  clickButton,
  openNewProgram,
  openSkill,
} = require('./program');

/** Starts signed out and ends on the form of a new card in Maya's "Farm animals". */
const openNewCardForm = async (page, email) => {
  await openNewProgram(page, email);
  await addLibrarySkill(page, 'Farm animals');
  await openSkill(page, 'Farm animals');
  await clickButton(page, 'Add card');
  await expect(page.getByRole('heading', {name: 'Add card'})).toBeVisible();
};

const fillField = (page, name, text) =>
  page.getByRole('textbox', {name}).fill(text);

/** `sourceLabel` is Camera or Photos, and `buffer` is the content of the chosen file. */
const pickFile = async (page, sourceLabel, buffer) => {
  const chooser = page.waitForEvent('filechooser');
  await clickButton(page, sourceLabel);
  await (
    await chooser
  ).setFiles({name: 'picture', mimeType: 'image/jpeg', buffer});
};

const submitWebAddress = async (page, url) => {
  await fillField(page, 'Web address', url);
  await clickButton(page, 'Add picture');
};

module.exports = {fillField, openNewCardForm, pickFile, submitWebAddress};
