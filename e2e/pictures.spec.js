const {once} = require('node:events');
const http = require('node:http');
const sharp = require('sharp');

const {addChild, getChildTile, openChild} = require('./steps/children');
const {
  fillField,
  openNewCardForm,
  pickFile,
  submitWebAddress,
} = require('./steps/pictures');
const {getNamedButton, openCardMenu, openSkill} = require('./steps/program');
const {getButton} = require('./steps/session');
const {
  API_URL,
  expect,
  goOffline,
  goOnline,
  readStoredValues,
  signIn,
  test,
} = require('./support');

/** Returns 3200x2400 pixels whose EXIF orientation makes them a portrait. */
const createRotatedPhoto = () =>
  sharp({create: {width: 3200, height: 2400, channels: 3, background: 'teal'}})
    .withMetadata({orientation: 6})
    .jpeg()
    .toBuffer();

const expectPortraitPhoto = async container => {
  const image = container.locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 1200);
  await expect(image).toHaveJSProperty('naturalHeight', 1600);
};

const getPreview = page => page.getByRole('group', {name: 'Preview'});

test('a card keeps its words, library pictures and colors', async ({
  page,
  email,
}) => {
  await openNewCardForm(page, email);
  await fillField(page, 'Instruction', ' Who roars? ');
  await fillField(page, 'Target response', 'LIONS');
  await getButton(page, 'Library').click();
  const lions = page.getByRole('checkbox', {name: 'Lion', exact: true});
  await lions.nth(0).click();
  await lions.nth(1).click();
  await getButton(page, 'Add 2 pictures').click();
  await fillField(page, 'Custom background color', ' #1a1a2e ');
  await expect(page.getByText('The text may be hard to read')).toBeVisible();
  await getButton(page, 'Use a readable color').click();
  await expect(getPreview(page).getByAltText('LIONS')).toBeAttached();

  await getButton(page, 'Save').click();

  await expect(getNamedButton(page, 'LIONS')).toBeVisible();
  expect(await readStoredValues(page, 'record/card/')).toContainEqual(
    expect.objectContaining({
      sdText: 'Who roars?',
      imageKey: expect.stringMatching(/^library:lion_/),
      extraImageKeys: [expect.stringMatching(/^library:lion_/)],
      bgColor: '#1A1A2E',
      textColor: '#FFFFFF',
    }),
  );
  await openCardMenu(page, 'LIONS');
  await getButton(page, 'Edit card').click();
  await expect(page.getByRole('button', {name: /^Remove picture/})).toHaveCount(
    2,
  );
});

test('a photo taken offline reaches another device and shows there offline', async ({
  page,
  email,
  secondDevice,
}) => {
  await openNewCardForm(page, email);
  await goOffline(page);
  await fillField(page, 'Instruction', 'Who is this?');
  await fillField(page, 'Target response', 'Grandma');
  await pickFile(page, 'Camera', await createRotatedPhoto());
  await expectPortraitPhoto(getPreview(page));
  await getButton(page, 'Save').click();
  await expectPortraitPhoto(getNamedButton(page, 'Grandma'));

  await goOnline(page);
  await signIn(secondDevice, email);
  await openChild(secondDevice, 'Maya');
  await openSkill(secondDevice, 'Farm animals');
  await expectPortraitPhoto(getNamedButton(secondDevice, 'Grandma'));

  await goOffline(secondDevice);
  await secondDevice.reload();
  await openChild(secondDevice, 'Maya');
  await openSkill(secondDevice, 'Farm animals');
  await expectPortraitPhoto(getNamedButton(secondDevice, 'Grandma'));
});

test('a child’s photo shows on their tile, after a damaged file was refused', async ({
  page,
  email,
}) => {
  await signIn(page, email);

  await addChild(page, 'Maya', async () => {
    await pickFile(page, 'Photos', Buffer.from('not a picture'));
    await expect(page.getByText('This picture can’t be opened')).toBeVisible();
    await pickFile(page, 'Photos', await createRotatedPhoto());
    await expect(
      page.getByRole('button', {name: 'Remove photo'}),
    ).toBeVisible();
  });

  await expectPortraitPhoto(getChildTile(page, 'Maya'));
});

test('a web address names each failure, keeps the text, and then adds the picture', async ({
  page,
  email,
}) => {
  const website = http.createServer((_request, response) => response.end());
  await once(website.listen(0, '127.0.0.1').unref(), 'listening');
  const url = `http://127.0.0.1:${website.address().port}/cow.jpg`;
  const answerImport = handler =>
    page.route(`${API_URL}/media/from-url`, handler, {times: 1});
  await openNewCardForm(page, email);
  await getButton(page, 'Web address').click();

  await submitWebAddress(page, url);
  await expect(page.getByText('This address isn’t public')).toBeVisible();

  // The server reaches only public hosts, so its other answers are substituted.
  for (const [code, title] of [
    ['not_image', 'Not an image'],
    ['url_unreachable', 'This link doesn’t work'],
    ['url_timeout', 'The website took too long'],
    ['image_too_large', 'This picture is too large'],
  ]) {
    await answerImport(route =>
      route.fulfill({status: 422, json: {error: {code}}}),
    );
    await getButton(page, 'Add picture').click();
    await expect(page.getByText(title)).toBeVisible();
  }

  await goOffline(page);
  await getButton(page, 'Add picture').click();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await expect(page.getByRole('textbox', {name: 'Web address'})).toHaveValue(
    url,
  );
  await goOnline(page);

  const buffer = await createRotatedPhoto();
  await answerImport(async route => {
    const upload = await page.request.post(`${API_URL}/media`, {
      headers: {Authorization: route.request().headers().authorization},
      multipart: {file: {name: 'cow.jpg', mimeType: 'image/jpeg', buffer}},
    });
    await route.fulfill({json: await upload.json()});
  });
  await getButton(page, 'Add picture').click();
  await expectPortraitPhoto(getPreview(page));
  website.close();
});
