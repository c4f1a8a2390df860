const {
  endSession,
  expectTrialCount,
  getButton,
  getScoreButton,
  recordBehavior,
  recordReinforcer,
  recordTrial,
  startSession,
} = require('./steps/session');
const {
  createLibraryProgram,
  openSeededProgram,
  readStoredEvents,
} = require('./steps/sessionProgram');
const {waitUntilSynced} = require('./steps/sync');
const {expect, test} = require('./support');

const VIEWPORTS = [
  {width: 1180, height: 820},
  {width: 820, height: 1180},
  {width: 390, height: 844},
  {width: 844, height: 390},
];
const MIN_TOUCH_TARGET = 44;

const startSequentialSession = async (page, email, skillName, childFields) => {
  await openSeededProgram(
    page,
    email,
    createLibraryProgram([skillName], childFields),
  );
  await startSession(page, () =>
    page.getByRole('radio', {name: 'Sequential'}).click(),
  );
};

const getControls = page =>
  page.getByRole('button').or(page.getByRole('radio'));

test('every control is on screen and large enough at each size', async ({
  page,
  email,
}) => {
  await startSequentialSession(page, email, 'Find the clothes');
  await recordTrial(page, 'Correct');

  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await expect(async () => {
      const controls = await getControls(page).all();
      expect(controls).toHaveLength(20);
      for (const control of controls) {
        const {x, y, width, height} = await control.boundingBox();
        expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
        expect(x + width).toBeLessThanOrEqual(viewport.width);
        expect(y + height).toBeLessThanOrEqual(viewport.height);
        expect(Math.min(width, height)).toBeGreaterThanOrEqual(
          MIN_TOUCH_TARGET,
        );
      }
    }).toPass({timeout: 15000});
  }
});

test('the banner moves neither the card nor the buttons', async ({
  page,
  email,
}) => {
  const measureLayout = () =>
    Promise.all([
      page.getByRole('img', {name: 'Pig'}).boundingBox(),
      getScoreButton(page, 'Correct').boundingBox(),
    ]);
  await page.setViewportSize({width: 390, height: 844});
  await startSequentialSession(page, email, 'Farm animals');
  await recordTrial(page, 'Correct');
  await expect(
    page.getByText('Due: reward every correct answer (CRF)'),
  ).toBeVisible();
  const layoutWithBanner = await measureLayout();

  await recordReinforcer(page, 'Praise');

  expect(await measureLayout()).toEqual(layoutWithBanner);
});

test('forty correct trials on FR3 take 54 taps', async ({page, email}) => {
  await startSequentialSession(page, email, 'Farm animals', {
    schedule: {type: 'FR', value: 3},
  });
  await page.evaluate(() => {
    window.tapCount = 0;
    document.addEventListener('pointerdown', () => (window.tapCount += 1));
  });

  for (let trialNumber = 1; trialNumber <= 40; trialNumber += 1) {
    await recordTrial(page, 'Correct');
    if (trialNumber === 3) {
      await recordReinforcer(page, 'Bubbles');
    } else if (trialNumber % 3 === 0) {
      await getButton(page, 'Gave Bubbles').click();
      await expect(getButton(page, 'Gave Bubbles')).toBeHidden();
    }
  }

  expect(await readStoredEvents(page, 'reinforcementEvents')).toHaveLength(13);
  expect(await page.evaluate(() => window.tapCount)).toBe(54);
});

test('the server accepts everything that a session records', async ({
  page,
  email,
}) => {
  await startSequentialSession(page, email, 'Find the clothes');
  await page
    .getByRole('group', {name: 'Choices'})
    .getByRole('button')
    .first()
    .click();
  await expectTrialCount(page, 1);
  await recordTrial(page, 'No response');
  await recordReinforcer(page, 'Bubbles');
  await recordBehavior(page, {behavior: 'Crying'});

  await endSession(page);

  await waitUntilSynced(page);
});

test('a session resumes on the same card after the app was closed', async ({
  page,
  email,
}) => {
  await startSequentialSession(page, email, 'Farm animals');
  await recordTrial(page, 'Correct');

  await page.reload();
  await getButton(page, 'Resume').click();

  await expectTrialCount(page, 1);
  await expect(page.getByRole('img', {name: 'Pig'})).toBeVisible();
});
