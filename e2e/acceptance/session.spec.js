const {getNamedButton, openSkill} = require('../steps/program');
const {
  closeSummary,
  endSession,
  getButton,
  openSummary,
  recordBehavior,
  recordReinforcer,
  recordTrial,
  selectOnlyCard,
  startSession,
} = require('../steps/session');
const {
  createLibraryProgram,
  openSeededProgram,
  readStoredEvents,
} = require('../steps/sessionProgram');
const {expect, goOffline, readStoredValues, test} = require('../support');

const DUE_MESSAGE = 'Due: reinforce now (FR3)';

for (const network of ['online', 'offline']) {
  test.describe(network, () => {
    test.beforeEach(async ({page, email}) => {
      await openSeededProgram(
        page,
        email,
        createLibraryProgram(['Farm animals'], {
          schedule: {type: 'FR', value: 3},
        }),
      );
      if (network === 'offline') {
        await goOffline(page);
      }
      await startSession(page, () =>
        page.getByRole('radio', {name: 'Sequential'}).click(),
      );
    });

    test('acceptance check 3: One-tap trial recording', async ({page}) => {
      await expect(page.getByRole('img', {name: 'Cow'})).toBeVisible();

      await page.getByRole('radio', {name: 'Verbal'}).click();
      await getButton(page, 'Correct · Verbal').click();

      await expect(page.getByRole('img', {name: 'Pig'})).toBeVisible();
      expect(await readStoredEvents(page, 'trials')).toMatchObject([
        {result: 'correct', prompt: 'verbal'},
      ]);
    });

    test('acceptance check 7: FR3 feedback', async ({page}) => {
      await recordTrial(page, 'Correct');
      await recordTrial(page, 'Correct');
      await expect(page.getByText(DUE_MESSAGE)).toBeHidden();

      await recordTrial(page, 'Correct');
      await expect(page.getByText(DUE_MESSAGE)).toBeVisible();

      await recordReinforcer(page, 'Bubbles');
      await expect(page.getByText(DUE_MESSAGE)).toBeHidden();
    });

    test('acceptance check 8: ABC event', async ({page}) => {
      const labels = {
        antecedent: 'Toy put away',
        behavior: 'Throwing',
        consequence: 'Short break',
      };

      await recordBehavior(page, labels);

      expect(await readStoredEvents(page, 'abcEvents')).toMatchObject([
        {...labels, at: expect.stringMatching(/^\d{4}-\d\d-\d\dT/)},
      ]);
      const items = await readStoredValues(page, 'record/quickFillItem/');
      expect(
        Object.fromEntries(items.map(item => [item.text, item.useCount])),
      ).toEqual({'Toy put away': 1, Throwing: 1, 'Short break': 1});
    });
  });
}

test('acceptance check 5: Auto acquired, in the program', async ({
  page,
  email,
}) => {
  const recordFourCorrectTrials = async () => {
    for (let index = 0; index < 4; index += 1) {
      await recordTrial(page, 'Correct');
    }
  };
  await openSeededProgram(page, email, createLibraryProgram(['Farm animals']));
  await startSession(page, () => selectOnlyCard(page, 'Farm animals', 'Cow'));
  await recordFourCorrectTrials();
  await endSession(page);

  await startSession(page);
  await recordFourCorrectTrials();
  await openSummary(page);

  await expect(page.getByLabel('Cow is now acquired')).toBeVisible();
  await closeSummary(page);
  await openSkill(page, 'Farm animals');
  await expect(getNamedButton(page, 'Cow')).toHaveAccessibleName(
    /^Cow Acquired/,
  );
});
