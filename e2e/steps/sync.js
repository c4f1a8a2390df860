const {expect, signIn} = require('../support');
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

module.exports = {getSyncIndicator, signInToDemo, waitUntilSynced};
