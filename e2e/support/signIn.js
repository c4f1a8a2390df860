const {expect} = require('@playwright/test');

const {requestCode, submitCode} = require('../steps/signIn');
const {listMessages, readSignInCode} = require('./mailbox');

/** Opens the app and signs in with the emailed code. Ends on Children. */
const signIn = async (page, email) => {
  const previousMessages = await listMessages(email);

  await page.goto('/');
  await requestCode(page, email);

  const code = await readSignInCode(email, previousMessages.length + 1);
  await submitCode(page, code);
  await expect(
    page.getByRole('heading', {name: 'Children', exact: true}),
  ).toBeVisible();
};

module.exports = {signIn};
