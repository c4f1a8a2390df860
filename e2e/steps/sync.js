const {API_URL, expect, signIn} = require('../support');
const {getChildTile} = require('./children');
const {seedHistory} = require('./seed');

const FIRST_DOWNLOAD_TIMEOUT_MS = 60000;

const getSyncIndicator = page =>
  page.getByRole('button', {name: /^Sync status/});

const waitUntilSynced = page =>
  expect(getSyncIndicator(page)).toHaveAccessibleName('Sync status: Synced', {
    timeout: FIRST_DOWNLOAD_TIMEOUT_MS,
  });

/** Signs in to an account with the demo's children, Maya and Theo. Ends on Children, fully synced. */
const signInToDemo = async (page, email, options) => {
  await seedHistory(email, options);
  await signIn(page, email);
  await waitUntilSynced(page);
};

/** Blanks each pushed child's name, which the server refuses. Resolves to a function that stops doing so. */
const corruptChildPushes = async page => {
  const url = `${API_URL}/sync`;
  await page.route(url, route => {
    const {changes} = route.request().postDataJSON();
    changes
      .filter(({entity, op}) => entity === 'child' && op === 'upsert')
      .forEach(change => (change.payload.firstName = ''));
    return route.continue({postData: {changes}});
  });
  return () => page.unroute(url);
};

/** Starts on Children. */
const renameChild = async (page, name, newName) => {
  await page.getByRole('button', {name: `Edit ${name}`}).click();
  await page.getByRole('textbox', {name: 'First name'}).fill(newName);
  await page.getByRole('button', {name: 'Save'}).click();
  await expect(getChildTile(page, newName)).toBeVisible();
};

module.exports = {
  corruptChildPushes,
  renameChild,
  getSyncIndicator,
  signInToDemo,
  waitUntilSynced,
};
