const {expect} = require('@playwright/test');

const getButton = (scope, name) =>
  scope.getByRole('button', {name, exact: true});

/** Matches Correct with or without the prompt that it names. */
const getScoreButton = (page, result) =>
  page.getByRole('button', {name: new RegExp(`^${result}( · |$)`)});

const getUndoButton = page => page.getByRole('button', {name: /^Undo/});

const getSessionClock = page => page.getByText(/^\d+:\d\d · \d+ trials?$/);

const readTrialCount = async page =>
  Number((await getSessionClock(page).textContent()).match(/(\d+) trial/)[1]);

const expectTrialCount = (page, count) =>
  expect(getSessionClock(page)).toContainText(`· ${count} trial`);

/** Starts on Child Home. `chooseSetup()` can change the setup first. */
const startSession = async (page, chooseSetup) => {
  await page.getByRole('tab', {name: 'Session'}).click();
  await chooseSetup?.();
  await getButton(page, 'Start session').click();
  const guideButton = getButton(page, 'Got it, let’s start');
  await expect(guideButton.or(getSessionClock(page))).toBeVisible();
  if (await guideButton.isVisible()) {
    await guideButton.click();
  }
  await expect(getSessionClock(page)).toBeVisible();
};

/** In setup, leaves only the card named `cardName` of the picked skill `skillName` selected. */
const selectOnlyCard = async (page, skillName, cardName) => {
  const clearButton = getButton(page, `Clear: ${skillName}`);
  const selectAllButton = getButton(page, `Select all: ${skillName}`);
  await expect(clearButton.or(selectAllButton)).toBeVisible();
  if (await selectAllButton.isVisible()) {
    await selectAllButton.click();
  }
  await clearButton.click();
  await page.getByRole('checkbox', {name: cardName, exact: true}).click();
};

/** `result` is Correct, Incorrect or No response, and `prompt` a prompt's label. Resolves once the trial is stored. */
const recordTrial = async (page, result, {prompt} = {}) => {
  const trialCount = await readTrialCount(page);
  if (prompt) {
    await page.getByRole('radio', {name: prompt}).click();
  }
  await getScoreButton(page, result).click();
  await expectTrialCount(page, trialCount + 1);
};

const recordReinforcer = async (page, chipLabel) => {
  await getButton(page, 'Reinforcer').click();
  await getButton(page.getByRole('dialog'), chipLabel).click();
  await expect(page.getByRole('dialog')).toBeHidden();
};

/** Saves the open behavior sheet with the chips named in `labels`. */
const saveBehaviorChips = async (page, labels) => {
  for (const name of Object.values(labels)) {
    await page.getByRole('radio', {name, exact: true}).click();
  }
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
};

/** `labels` is {antecedent?, behavior, consequence?}. */
const recordBehavior = async (page, labels) => {
  await getButton(page, 'Behavior').click();
  await saveBehaviorChips(page, labels);
};

const openSummary = async page => {
  await getButton(page, 'End session').click();
  await getButton(page.getByRole('dialog'), 'End session').click();
  await expect(page.getByText('Results by card')).toBeVisible();
};

const closeSummary = async page => {
  await getButton(page, 'Done').click();
  await expect(page.getByRole('tab', {name: 'Program'})).toBeVisible();
};

/** Ends on the child's Program. */
const endSession = async page => {
  await openSummary(page);
  await closeSummary(page);
};

module.exports = {
  closeSummary,
  endSession,
  expectTrialCount,
  getButton,
  getScoreButton,
  getUndoButton,
  openSummary,
  recordBehavior,
  recordReinforcer,
  recordTrial,
  saveBehaviorChips,
  selectOnlyCard,
  startSession,
};
