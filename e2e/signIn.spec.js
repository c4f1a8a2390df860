const {addChild, getChildTile} = require('./steps/children');
const {getButton} = require('./steps/session');
const {getWrongCode, requestCode, submitCode} = require('./steps/signIn');
const {
  API_URL,
  expect,
  goOffline,
  goOnline,
  readSignInCode,
  signIn,
  test,
} = require('./support');

test('accepts an address and a code as people paste them', async ({
  page,
  email,
}) => {
  await page.goto('/');
  await requestCode(page, ` ${email.toUpperCase()} `);
  const code = await readSignInCode(email);
  await submitCode(page, ` ${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page.getByRole('heading', {name: 'Children'})).toBeVisible();
});

test('locks the address after five wrong codes', async ({page, email}) => {
  await page.goto('/');
  await requestCode(page, email);
  const wrongCode = getWrongCode(await readSignInCode(email));
  for (const remainingTries of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await submitCode(page, wrongCode);
    await expect(
      page.getByText(`You have ${remainingTries} left.`),
    ).toBeVisible();
  }
  await submitCode(page, wrongCode);
  await expect(
    page.getByText('Too many wrong codes. Try again in 15 minutes.'),
  ).toBeVisible();
});

test('sends a new code on request', async ({page, email}) => {
  await page.clock.install();
  await page.goto('/');
  await requestCode(page, email);
  await expect(
    page.getByRole('button', {name: 'Send a new code in'}),
  ).toBeDisabled();
  await page.clock.fastForward(30000);
  await getButton(page, 'Send a new code').click();
  await expect(page.getByText('A new code is on its way.')).toBeVisible();
  await submitCode(page, await readSignInCode(email, 2));
  await expect(page.getByRole('heading', {name: 'Children'})).toBeVisible();
});

test('asks for a connection at an offline first launch', async ({page}) => {
  await page.goto('/');
  await goOffline(page);
  await page.reload();
  await expect(page.getByText('Connect to sign in')).toBeVisible();
});

test('reuses the cached sign-in offline', async ({page, email}) => {
  await signIn(page, email);
  await goOffline(page);
  await addChild(page, 'Maya');
  await page.reload();
  await expect(getChildTile(page, 'Maya')).toBeVisible();
});

test('keeps local records when the server rejects the token', async ({
  page,
  email,
}) => {
  const syncUrl = `${API_URL}/sync*`;
  await signIn(page, email);
  await goOffline(page);
  await addChild(page, 'Maya');
  await page.route(syncUrl, route =>
    route.continue({
      headers: {...route.request().headers(), authorization: 'Bearer expired'},
    }),
  );
  await goOnline(page);
  await expect(page.getByText('Please sign in again')).toBeVisible();
  await page.unroute(syncUrl);
  await signIn(page, email);
  await expect(getChildTile(page, 'Maya')).toBeVisible();
});
