const {expect} = require('../support');
const {addLibrarySkill, openNewProgram, openSkill} = require('./program');
const {getButton} = require('./session');

/** Starts signed out and ends on the form of a new card in Maya's "Farm animals". */
const openNewCardForm = async (page, email) => {
  await openNewProgram(page, email);
  await addLibrarySkill(page, 'Farm animals');
  await openSkill(page, 'Farm animals');
  await getButton(page, 'Add card').click();
  await expect(page.getByRole('heading', {name: 'Add card'})).toBeVisible();
};

const fillField = (page, name, text) =>
  page.getByRole('textbox', {name}).fill(text);

/** `sourceLabel` is Camera or Photos, and `buffer` is the content of the chosen file. */
const pickFile = async (page, sourceLabel, buffer) => {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, sourceLabel).click();
  await (
    await chooser
  ).setFiles({name: 'picture', mimeType: 'image/jpeg', buffer});
};

const submitWebAddress = async (page, url) => {
  await fillField(page, 'Web address', url);
  await getButton(page, 'Add picture').click();
};

module.exports = {fillField, openNewCardForm, pickFile, submitWebAddress};
