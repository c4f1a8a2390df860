const {openChild} = require('./steps/children');
const {
  addLibrarySkill,
  getNamedButton,
  openCardMenu,
  openNewProgram,
  setCardStatus,
} = require('./steps/program');
const {
  addSessionRecords,
  createProgramRecords,
  getPastDate,
  seedRecords,
} = require('./steps/seed');
const {getButton} = require('./steps/session');
const {openSeededProgram} = require('./steps/sessionProgram');
const {expect, signIn, test} = require('./support');

const getTop = async locator => (await locator.boundingBox()).y;

test('a starter program takes one tap and leads to the first session', async ({
  page,
  email,
}) => {
  await openNewProgram(page, email);

  await getButton(page, 'Start with First words').click();
  await getButton(page, 'Set up a session').click();

  await expect(page.getByRole('button', {name: 'Start session'})).toBeEnabled();
});

test('a new skill opens and takes a pasted list of cards', async ({
  page,
  email,
}) => {
  await openNewProgram(page, email);
  await addLibrarySkill(page, 'Farm animals');

  await getButton(page, 'New skill').click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Family');
  await page.getByRole('textbox', {name: 'Domain'}).fill(' naming');
  await getButton(page, 'Save').click();
  await getButton(page, 'Add a list').click();
  await page
    .getByRole('textbox', {name: 'Cards, one on each line'})
    .fill('1. Mamá\n\n2. Grandpa\n');
  await getButton(page, 'Save').click();

  await expect(getNamedButton(page, 'Family')).toHaveAccessibleName(
    'Family 2 not started',
  );
  await expect(page.getByRole('heading', {name: 'naming'})).toHaveCount(1);
});

test('a dragged card keeps its position after a reload', async ({
  page,
  email,
}) => {
  await openNewProgram(page, email);
  await addLibrarySkill(page, 'Farm animals');
  const row = await getNamedButton(page, 'Cow').boundingBox();
  const handle = {x: row.x - 20, y: row.y + row.height / 2};

  // The sortable grid ignores a press in its first 100 ms, and gives no sign when that ends.
  await expect(async () => {
    await page.mouse.up();
    await page.mouse.move(handle.x, handle.y);
    await page.mouse.down();
    await page.mouse.move(handle.x, handle.y + 2.2 * row.height, {steps: 30});
    await expect
      .poll(() => getTop(getNamedButton(page, 'Pig')))
      .toBeLessThan(row.y + 5);
  }).toPass({timeout: 60000});
  await page.mouse.up();
  await openCardMenu(page, 'Cow');
  await expect(page.getByText('Card 3 of 10')).toBeVisible();

  await page.reload();
  await openChild(page, 'Maya');
  await openCardMenu(page, 'Cow');
  await expect(page.getByText('Card 3 of 10')).toBeVisible();
});

test('the status filter shows only cards with that status', async ({
  page,
  email,
}) => {
  await openNewProgram(page, email);
  await addLibrarySkill(page, 'Farm animals');
  await setCardStatus(page, 'Pig', 'Acquired');

  await page.getByRole('radio', {name: 'Acquired 1'}).click();

  await expect(getNamedButton(page, 'Pig')).toBeVisible();
  await expect(getNamedButton(page, 'Cow')).toBeHidden();
});

test('Needs attention gives the evidence for a stalled card', async ({
  page,
  email,
}) => {
  const records = createProgramRecords();
  const results = ['correct', 'incorrect', 'incorrect', 'no_response'];
  for (const daysAgo of [5, 4, 3, 2, 1]) {
    addSessionRecords(
      records,
      getPastDate(daysAgo),
      results.map(result => ({result})),
    );
  }

  await openSeededProgram(page, email, records);

  await expect(
    page.getByText(
      'Of the last 5 sessions, the latest is no better than the first: 25%, 25%, 25%, 25%, 25%.',
    ),
  ).toBeVisible();
});

test('a skill deleted on another device closes its open card menu', async ({
  page,
  secondDevice,
  email,
}) => {
  await seedRecords(email, createProgramRecords());
  await page.setViewportSize({width: 390, height: 844});
  for (const device of [page, secondDevice]) {
    await signIn(device, email);
    await openChild(device, 'Maya');
    await getNamedButton(device, 'Farm animals').click();
  }
  await openCardMenu(page, 'Cow');

  await getButton(secondDevice, 'Edit skill').click();
  await getButton(secondDevice, 'Delete skill').click();
  await getButton(secondDevice, 'Delete').click();

  await getButton(page, 'Back to Program').click();
  await expect(page.getByText('Choose where Maya starts')).toBeVisible();
});

test('a toast leaves the header uncovered on a phone', async ({
  page,
  email,
}) => {
  await page.setViewportSize({width: 360, height: 740});
  await openNewProgram(page, email);

  await addLibrarySkill(page, 'Farm animals');

  const button = await getButton(page, 'Add from library').boundingBox();
  await expect
    .poll(async () => (await page.getByRole('alert').boundingBox()).y)
    .toBeGreaterThanOrEqual(button.y + button.height);
});
