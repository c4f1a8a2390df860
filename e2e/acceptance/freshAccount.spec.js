const {expect, readStoredKeys, signIn, test} = require('../support');

test('acceptance check 1: a fresh account has no data', async ({
  page,
  email,
}) => {
  await signIn(page, email);
  await expect(page.getByText('Add your first child.')).toBeVisible();
  const keys = await readStoredKeys(page);
  expect(keys.filter(key => /^(record|day|outbox)\//.test(key))).toEqual([]);
});
