const {openChild} = require('../steps/children');
const {
  addLibrarySkill,
  getNamedButton,
  openCardMenu,
  openNewProgram,
  openSkill,
  searchLibrary,
  setCardStatus,
} = require('../steps/program');
const {getButton} = require('../steps/session');
const {signInToDemo} = require('../steps/sync');
const {expect, test} = require('../support');
const {captureScreen} = require('./capture');

test('Program and Skill Detail', async ({page, email}) => {
  await openNewProgram(page, email);
  await captureScreen(page, 'program-empty');
  await addLibrarySkill(page, 'Farm animals');
  await addLibrarySkill(page, 'One-step directions');
  await captureScreen(page, 'program');

  await openSkill(page, 'Farm animals');
  await setCardStatus(page, 'Cow', 'Mastered');
  await setCardStatus(page, 'Pig', 'Acquired');
  await captureScreen(page, 'skill-detail');
  await openCardMenu(page, 'Cow');
  await captureScreen(page, 'card-menu');
  await getButton(page, 'Delete card').click();
  await captureScreen(page, 'card-menu-delete');
});

test('Library', async ({page, email}) => {
  await openNewProgram(page, email);
  await addLibrarySkill(page, 'Farm animals');
  await getButton(page, 'Add from library').click();
  await captureScreen(page, 'library');
  await page.getByRole('radio', {name: 'Naming'}).click();
  await expect(getNamedButton(page, 'Zoo animals')).toBeVisible();
  await captureScreen(page, 'library-domain');

  await searchLibrary(page, 'xyzzy');
  await expect(page.getByText('No skills found')).toBeVisible();
  await captureScreen(page, 'library-no-results');

  await getButton(page, 'Show all skills').click();
  await searchLibrary(page, 'elephants');
  await getNamedButton(page, 'Zoo animals').click();
  await captureScreen(page, 'library-preview');
});

test('Skill Form and a pasted list', async ({page, email}) => {
  await openNewProgram(page, email);
  await getButton(page, 'New skill').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter a name for this skill.')).toBeVisible();
  await captureScreen(page, 'skill-form-invalid');

  await page
    .getByRole('textbox', {name: 'Name'})
    .fill('Things that we need when we set the table for dinner at Grandma’s');
  await page.getByRole('radio', {name: 'Listening'}).click();
  await page.getByRole('radio', {name: 'A choice'}).click();
  await page.getByRole('switch', {name: 'Use different criteria'}).click();
  await captureScreen(page, 'skill-form');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('button', {name: 'Add a list'})).toBeVisible();
  await captureScreen(page, 'skill-detail-empty');

  await getButton(page, 'Add a list').click();
  await page
    .getByRole('textbox', {name: 'Cards, one on each line'})
    .fill('spoon\ncup\nthe big blue serving dish that lives on the top shelf');
  await expect(page.getByText('3 new cards')).toBeVisible();
  await captureScreen(page, 'card-list-form');
  await getButton(page, 'Save').click();
  await expect(getNamedButton(page, 'spoon')).toBeVisible();
  await captureScreen(page, 'skill-detail-long-text');

  await getButton(page, 'Add a list').click();
  await page
    .getByRole('textbox', {name: 'Cards, one on each line'})
    .fill('Spoon\nCup\nBowl');
  await page.getByText('2 are already in this skill').hover();
  await captureScreen(page, 'card-list-form-duplicates');
});

test('A program in use, and Credits', async ({page, email}) => {
  await signInToDemo(page, email);
  await openChild(page, 'Maya');
  await expect(page.getByText('Needs attention')).toBeVisible();
  await captureScreen(page, 'program-in-use');
  await openSkill(page, 'Farm animals');
  await captureScreen(page, 'skill-detail-in-use');

  await page.reload();
  await getButton(page, 'Settings').click();
  await page.getByRole('button', {name: 'Credits'}).click();
  await expect(page.getByText('Typefaces and icons')).toBeVisible();
  await captureScreen(page, 'credits');
  await page.getByRole('button', {name: 'Fluent Emoji'}).click();
  await captureScreen(page, 'credits-license');
});
