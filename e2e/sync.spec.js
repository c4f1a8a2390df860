const {addChild, getChildTile, openChild} = require('./steps/children');
const {createProgramRecords, factories, seedRecords} = require('./steps/seed');
const {
  endSession,
  expectTrialCount,
  getButton,
  getUndoButton,
  recordTrial,
  startSession,
} = require('./steps/session');
const {
  corruptChildPushes,
  getSyncIndicator,
  renameChild,
  signInToDemo,
  waitUntilSynced,
} = require('./steps/sync');
const {
  expect,
  goOffline,
  goOnline,
  readStoredKeys,
  readStoredValues,
  signIn,
  test,
} = require('./support');

const LIVE_UPDATE_TIMEOUT_MS = 2000;

const signInAndSync = async (pages, email) => {
  for (const page of pages) {
    await signIn(page, email);
    await waitUntilSynced(page);
  }
};

const readTrialResults = async page =>
  (await readStoredValues(page, 'day/')).flatMap(day =>
    day.trials.map(trial => trial.result),
  );

test('two devices converge after both worked offline', async ({
  page,
  secondDevice,
  email,
}) => {
  const records = createProgramRecords();
  records.child.push(factories.createChild({firstName: 'Theo'}));
  await seedRecords(email, records);
  const devices = [page, secondDevice];
  await signInAndSync(devices, email);
  await Promise.all(devices.map(goOffline));

  await renameChild(page, 'Theo', 'Theodore');
  await openChild(page, 'Maya');
  await startSession(page);
  await recordTrial(page, 'Correct');
  await recordTrial(page, 'Incorrect');
  await getUndoButton(page).click();
  await expectTrialCount(page, 1);
  await endSession(page);
  await getButton(page, 'Children').click();

  await renameChild(secondDevice, 'Maya', 'Mia');
  await getButton(secondDevice, 'Edit Theo').click();
  await getButton(secondDevice, 'Delete child').click();
  await getButton(secondDevice, 'Delete').click();
  await expect(getSyncIndicator(secondDevice)).toHaveAccessibleName(
    'Sync status: Offline, 2 waiting',
  );

  await Promise.all(devices.map(goOnline));
  for (const device of devices) {
    await expect(getChildTile(device, 'Mia')).toContainText('1 trial today');
    await expect(getChildTile(device, 'Mia')).toContainText('1 in training');
    await expect(device.getByRole('button', {name: /^Edit /})).toHaveCount(1);
    await waitUntilSynced(device);
    expect(await readTrialResults(device)).toEqual(['correct']);
  }
});

test('an online change shows on the other device within 2 seconds', async ({
  page,
  secondDevice,
  email,
}) => {
  await signInAndSync([secondDevice, page], email);
  await addChild(page, 'Maya');
  await expect(getChildTile(secondDevice, 'Maya')).toBeVisible({
    timeout: LIVE_UPDATE_TIMEOUT_MS,
  });
});

test('a new device downloads the demo account', async ({page, email}) => {
  await signInToDemo(page, email);
  await expect(getChildTile(page, 'Maya')).toContainText('80 trials today');
  await expect(getChildTile(page, 'Theo')).toContainText('mastered');
});

test('a refused change can be retried or discarded', async ({page, email}) => {
  await seedRecords(email, createProgramRecords());
  await signInAndSync([page], email);
  const stopCorrupting = await corruptChildPushes(page);
  await renameChild(page, 'Maya', 'Mia');
  await addChild(page, 'Theo');
  await getSyncIndicator(page).click();
  await expect(page.getByText('The first name isn’t one')).toHaveCount(2);

  await stopCorrupting();
  await getButton(page, 'Retry: Profile “Theo”').click();
  await getButton(page, 'Discard: Profile “Mia”').click();
  await getButton(page, 'Discard').click();
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getChildTile(page, 'Maya')).toBeVisible();
  await expect(getChildTile(page, 'Theo')).toBeVisible();
});

test('signing out keeps unsent changes for the next sign-in', async ({
  page,
  secondDevice,
  email,
}) => {
  await signInAndSync([page, secondDevice], email);
  await goOffline(page);
  await addChild(page, 'Maya');
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await expect(page.getByText('1 change hasn’t been sent yet')).toBeVisible();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(page.getByText('Connect to sign in')).toBeVisible();

  await goOnline(page);
  await signIn(page, email);
  await expect(getChildTile(secondDevice, 'Maya')).toBeVisible();
});

test('deleting the account erases both devices', async ({
  page,
  secondDevice,
  email,
}) => {
  await seedRecords(email, createProgramRecords());
  await signInAndSync([page, secondDevice], email);
  await getButton(page, 'Settings').click();
  await page.getByRole('button', {name: 'Delete account'}).click();
  await page
    .getByRole('textbox', {name: 'Type DELETE to confirm'})
    .fill('delete');
  await getButton(page, 'Delete everything').click();
  await expect(getButton(page, 'Send code')).toBeVisible();

  for (const device of [page, secondDevice]) {
    await expect(device.getByText('Your account was deleted')).toBeVisible();
    expect(await readStoredKeys(device, 'record/')).toEqual([]);
  }
});
