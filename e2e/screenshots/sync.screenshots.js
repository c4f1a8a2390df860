const {addChild, openChild} = require('../steps/children');
const {seedHistory} = require('../steps/seed');
const {getButton} = require('../steps/session');
const {
  corruptChildPushes,
  getSyncIndicator,
  renameChild,
  waitUntilSynced,
} = require('../steps/sync');
const {
  API_URL,
  expect,
  goOffline,
  goOnline,
  signIn,
  test,
} = require('../support');
const {captureScreen} = require('./capture');

/** Holds each pull until the returned function is called with the number of pulls to let through. */
const holdPulls = async page => {
  const heldRoutes = [];
  let allowedCount = 0;
  const releaseRoutes = () => {
    while (allowedCount > 0 && heldRoutes.length > 0) {
      allowedCount -= 1;
      heldRoutes.shift().fallback();
    }
  };
  await page.route(`${API_URL}/sync?*`, route => {
    heldRoutes.push(route);
    releaseRoutes();
  });
  return pullCount => {
    allowedCount = pullCount;
    releaseRoutes();
  };
};

test('Sync and Settings', async ({page, email}) => {
  await seedHistory(email);
  const allowPulls = await holdPulls(page);
  await signIn(page, email);
  await captureScreen(page, 'sync-first-download');
  allowPulls(1);
  await expect(page.getByText('% downloaded')).toBeVisible();
  await captureScreen(page, 'sync-first-download-progress');
  allowPulls(Infinity);
  await waitUntilSynced(page);
  await captureScreen(page, 'children-demo');

  await goOffline(page);
  await renameChild(page, 'Theo', 'Theodore');
  await addChild(page, 'Maximiliana Alexandrina Wolfeschlegelste');
  await captureScreen(page, 'sync-offline-children');
  await openChild(page, 'Maya');
  await captureScreen(page, 'sync-offline-child-home');
  await getSyncIndicator(page).click();
  await captureScreen(page, 'sync-offline');
  await getButton(page, 'Back').click();
  await getButton(page, 'Children').click();

  await getButton(page, 'Settings').click();
  await captureScreen(page, 'settings');
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'settings-sign-out');
  await getButton(page, 'Cancel').click();
  await page.getByRole('button', {name: 'Delete account'}).click();
  await page.getByRole('textbox').fill('DELETE');
  await getButton(page, 'Delete everything').click();
  await expect(page.getByText('We couldn’t confirm')).toBeVisible();
  await captureScreen(page, 'settings-delete-account');
  await getButton(page, 'Cancel').click();

  await corruptChildPushes(page);
  await goOnline(page);
  await page.getByRole('button', {name: 'Sync Problem'}).click();
  await captureScreen(page, 'sync-errors');
  await getButton(page, 'Discard: Profile “Theodore”').click();
  await captureScreen(page, 'sync-discard');
});
