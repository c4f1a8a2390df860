const {addChild, getChildTile} = require('./steps/children');
const {getButton} = require('./steps/session');
const {
  expect,
  readStoredKeys,
  readStoredValues,
  signIn,
  test,
} = require('./support');

test.beforeEach(({page, email}) => signIn(page, email));

test('stores every field of the form', async ({page}) => {
  await addChild(page, 'Zoë', async () => {
    await page.getByRole('textbox', {name: 'Birth year'}).fill('2021');
    await page.getByRole('button', {name: 'Increase: Acquired at'}).click();
    await page
      .getByRole('switch', {name: 'Only independent answers count'})
      .click();
    await page.getByRole('radio', {name: 'Fixed interval (FI)'}).click();
    await page.getByRole('textbox', {name: 'Seconds'}).fill('45');
    await page
      .getByRole('textbox', {name: 'Report recipients'})
      .fill('Ann@Example.com; bo@example.com');
  });
  expect(await readStoredValues(page, 'record/child/')).toMatchObject([
    {
      firstName: 'Zoë',
      birthYear: 2021,
      criteria: {acquiredPct: 85, requireIndependent: false},
      schedule: {type: 'FI', value: 45},
      reportRecipients: ['ann@example.com', 'bo@example.com'],
    },
  ]);
});

test('shows an error beside its field and keeps what was typed', async ({
  page,
}) => {
  await page.getByRole('button', {name: 'Add child'}).click();
  await page.getByRole('textbox', {name: 'Birth year'}).fill('2021');
  await page.getByRole('button', {name: 'Save'}).click();
  await expect(page.getByText('Enter a first name.')).toBeVisible();
  await expect(page.getByRole('textbox', {name: 'Birth year'})).toHaveValue(
    '2021',
  );
});

test('asks before discarding changes', async ({page}) => {
  await page.getByRole('button', {name: 'Add child'}).click();
  await page.getByRole('textbox', {name: 'First name'}).fill('Maya');
  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('button', {name: 'Discard'}).click();
  await expect(page.getByText('Add your first child.')).toBeVisible();
});

test('deletes a child after confirmation', async ({page}) => {
  await addChild(page, 'Maya');
  await page.getByRole('button', {name: 'Edit Maya'}).click();
  await page.getByRole('textbox', {name: 'First name'}).fill('Unsaved');
  await page.getByRole('button', {name: 'Delete child'}).click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Add your first child.')).toBeVisible();
  await expect(getChildTile(page, 'Maya')).toBeHidden();
  expect(await readStoredKeys(page, 'record/')).toEqual([]);
});
