const {openNewCardForm} = require('../steps/pictures');
const {getButton} = require('../steps/session');
const {expect, setPermission, test} = require('../support');

test('acceptance check 9: Camera denied', async ({page, email}) => {
  await openNewCardForm(page, email);
  await setPermission(page, 'camera', 'denied');

  await getButton(page, 'Camera').click();

  await expect(
    page.getByText('Cardlark uses the camera only when you take a picture'),
  ).toBeVisible();
  await expect(page.getByRole('link', {name: 'Open Settings'})).toBeVisible();

  await test.step('the library still works', async () => {
    await getButton(page, 'Library').click();
    await page.getByRole('checkbox').first().click();
    await getButton(page, 'Add 1 picture').click();
    await expect(
      page.getByRole('button', {name: 'Remove picture 1'}),
    ).toBeVisible();
  });

  await test.step('the camera opens once Settings allows it', async () => {
    await getButton(page, 'Camera').click();
    await page.getByRole('link', {name: 'Open Settings'}).click();
    const chooser = page.waitForEvent('filechooser');
    await getButton(page, 'Camera').click();
    await chooser;
    await expect(page.getByText('Camera access is off')).toBeHidden();
  });
});
