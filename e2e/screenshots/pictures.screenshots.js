const {readFile} = require('node:fs/promises');
const path = require('node:path');

const {addChild} = require('../steps/children');
const {
  fillField,
  openNewCardForm,
  pickFile,
  submitWebAddress,
} = require('../steps/pictures');
const {getButton} = require('../steps/session');
const {getSyncIndicator} = require('../steps/sync');
const {
  API_URL,
  expect,
  goOffline,
  setPermission,
  signIn,
  test,
} = require('../support');
const {captureScreen} = require('./capture');

const PHOTO_PATH = path.join(
  __dirname,
  '../../scripts/library/photos/cow.webp',
);

test('Card Form and picture picker', async ({page, email}) => {
  await openNewCardForm(page, email);
  await captureScreen(page, 'card-form-empty');

  await getButton(page, 'Library').click();
  const lions = page.getByRole('checkbox', {name: 'Lion', exact: true});
  await fillField(page, 'Search pictures', 'lion');
  await lions.nth(0).click();
  await lions.nth(1).click();
  await captureScreen(page, 'picture-library');
  await fillField(page, 'Search pictures', 'xyzzy');
  await expect(page.getByText('No pictures match')).toBeVisible();
  await captureScreen(page, 'picture-library-empty');
  await getButton(page, 'Add 2 pictures').click();

  await fillField(page, 'Instruction', 'What is it?');
  await fillField(page, 'Target response', 'Lion');
  await fillField(page, 'Text on the card', 'lion');
  await page.getByRole('radio', {name: 'Cream'}).click();
  await pickFile(page, 'Photos', await readFile(PHOTO_PATH));
  await page.getByRole('button', {name: 'Remove picture 3'}).hover();
  await captureScreen(page, 'card-form');

  await setPermission(page, 'camera', 'denied');
  await getButton(page, 'Camera').click();
  await page.getByRole('link', {name: 'Open Settings'}).hover();
  await captureScreen(page, 'card-form-camera-denied');

  await fillField(page, 'Custom text color', '#d9701a');
  await page.getByRole('button', {name: 'Use a readable color'}).hover();
  await captureScreen(page, 'card-form-low-contrast');

  await goOffline(page);
  await getButton(page, 'Web address').click();
  await submitWebAddress(
    page,
    `http://127.0.0.1:${new URL(API_URL).port}/lion.jpg`,
  );
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen(page, 'picture-web-offline');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'picture-web-discard');
});

test('Child photo, and its placeholder on another device', async ({
  page,
  email,
  secondDevice,
}) => {
  await signIn(page, email);
  await page.route('**/media', route => route.abort('internetdisconnected'));
  await addChild(page, 'Maya', async () => {
    await pickFile(page, 'Photos', await readFile(PHOTO_PATH));
    await expect(
      page.getByRole('button', {name: 'Remove photo'}),
    ).toBeVisible();
    await captureScreen(page, 'child-form-photo');
  });

  await signIn(secondDevice, email);
  await secondDevice.getByRole('button', {name: 'Edit Maya'}).click();
  await captureScreen(secondDevice, 'child-form-photo-missing');
});

test('A rejected upload', async ({page, email}) => {
  await signIn(page, email);
  await page.route('**/media', route => route.fulfill({status: 413}));
  await addChild(page, 'Maya', async () => {
    await pickFile(page, 'Photos', await readFile(PHOTO_PATH));
    await expect(getButton(page, 'Remove photo')).toBeVisible();
  });

  await getSyncIndicator(page).click();
  await expect(page.getByText('It’s too large to send')).toBeVisible();
  await captureScreen(page, 'sync-failed-upload');
});
