const {openNewCardForm} = require('../steps/pictures');
const {clickButton} = require('../steps/program');
const {expect, setPermission, test} = require('../support');

test('acceptance check 9: Camera denied', async ({page, email}) => {
  await openNewCardForm(page, email);
  await setPermission(page, 'camera', 'denied');

  await clickButton(page, 'Camera');

  await expect(
    page.getByText('Cardlark uses the camera only when you take a picture'),
  ).toBeVisible();
  await expect(page.getByRole('link', {name: 'Open Settings'})).toBeVisible();

  await test.step('the library still works', async () => {
    await clickButton(page, 'Library');
    await page.getByRole('checkbox').first().click();
    await clickButton(page, 'Add 1 picture');
    await expect(
      page.getByRole('button', {name: 'Remove picture 1'}),
    ).toBeVisible();
  });

  await test.step('the camera opens once Settings allows it', async () => {
    await clickButton(page, 'Camera');
    await page.getByRole('link', {name: 'Open Settings'}).click();
    const chooser = page.waitForEvent('filechooser');
    await clickButton(page, 'Camera');
    await chooser;
    await expect(page.getByText('Camera access is off')).toBeHidden();
  });
});
