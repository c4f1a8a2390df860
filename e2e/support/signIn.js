const {expect} = require('@playwright/test');

const {listMessages, readSignInCode} = require('./mailbox');

/** Opens the app and signs in with the emailed code. Ends on Children. */
const signIn = async (page, email) => {
  const previousMessages = await listMessages(email);

  await page.goto('/');
  await page.getByRole('textbox', {name: 'Email', exact: true}).fill(email);
  await page.getByRole('button', {name: 'Send code'}).click();

  const code = await readSignInCode(email, previousMessages.length + 1);
  await page.getByRole('textbox', {name: '6-digit code'}).fill(code);
  await page.getByRole('button', {name: 'Sign in', exact: true}).click();
  await expect(
    page.getByRole('heading', {name: 'Children', exact: true}),
  ).toBeVisible();
};

module.exports = {signIn};
