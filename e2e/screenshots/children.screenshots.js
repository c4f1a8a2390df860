const {addChild} = require('../steps/children');
const {getWrongCode, requestCode, submitCode} = require('../steps/signIn');
const {expect, goOffline, readSignInCode, signIn, test} = require('../support');
const {captureScreen} = require('./capture');

test('Sign in', async ({page, email}) => {
  await page.goto('/');
  await expect(page.getByRole('heading', {name: 'Sign in'})).toBeVisible();
  await captureScreen(page, 'sign-in');

  await requestCode(page, email);
  await submitCode(page, getWrongCode(await readSignInCode(email)));
  await expect(page.getByText('That code isn’t right')).toBeVisible();
  await captureScreen(page, 'sign-in-wrong-code');

  await page.getByRole('button', {name: 'Use another email'}).click();
  await goOffline(page);
  await expect(page.getByText('Connect to sign in')).toBeVisible();
  await captureScreen(page, 'sign-in-offline');
});

test('Children and Child Form', async ({page, email}) => {
  await signIn(page, email);
  await captureScreen(page, 'children-empty');

  await addChild(page, 'Maya', () => captureScreen(page, 'child-form'));
  await addChild(page, 'Maximiliana Alexandrina Wolfeschlegelste');
  await captureScreen(page, 'children-long-name');

  await page.getByRole('button', {name: 'Edit Maya'}).click();
  await page.getByRole('radio', {name: 'Fixed ratio (FR)'}).click();
  await page
    .getByRole('textbox', {name: 'Report recipients'})
    .fill('ann@example');
  await page.getByRole('button', {name: 'Save'}).click();
  await expect(page.getByText('isn’t an email address')).toBeVisible();
  await captureScreen(page, 'child-form-invalid');

  await page.getByRole('button', {name: 'Delete child'}).click();
  await captureScreen(page, 'child-form-delete');
});
