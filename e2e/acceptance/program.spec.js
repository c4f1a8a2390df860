const {
  addLibrarySkill,
  getNamedButton,
  openCardMenu,
  openNewProgram,
  searchLibrary,
  setCardStatus,
} = require('../steps/program');
const {getButton} = require('../steps/session');
const {
  endSession,
  recordTrial,
  selectOnlyCard,
  startSession,
} = require('../steps/session');
const {expect, test} = require('../support');

test.beforeEach(async ({page, email}) => {
  await openNewProgram(page, email);
  await addLibrarySkill(page, 'Farm animals');
});

test('acceptance check 2: Library copy', async ({page}) => {
  await expect(getNamedButton(page, 'Farm animals')).toHaveAccessibleName(
    'Farm animals 10 not started',
  );

  await openCardMenu(page, 'Cow');
  await getButton(page, 'Edit card').click();
  await page.getByRole('textbox', {name: 'Target response'}).fill('Daisy');
  await getButton(page, 'Save').click();
  await expect(getNamedButton(page, 'Daisy')).toBeVisible();

  await getButton(page, 'Add from library').click();
  await searchLibrary(page, 'Farm animals');
  await getNamedButton(page, 'Farm animals').click();
  await expect(page.getByRole('listitem')).toHaveCount(10);
  await expect(page.getByRole('listitem').first()).toHaveText('Cow');
});

test('acceptance check 6: Manual override', async ({page}) => {
  await setCardStatus(page, 'Cow', 'Mastered');

  await startSession(page, () => selectOnlyCard(page, 'Farm animals', 'Cow'));
  for (const result of ['Incorrect', 'Incorrect', 'Incorrect']) {
    await recordTrial(page, result);
  }
  await endSession(page);

  await page.getByRole('tab', {name: 'Program'}).click();
  await expect(getNamedButton(page, 'Cow')).toHaveAccessibleName(
    /^Cow Mastered Set by you on /,
  );
});
