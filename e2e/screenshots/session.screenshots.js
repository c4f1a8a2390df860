const {addChild, openChild} = require('../steps/children');
const {
  closeSummary,
  endSession,
  getButton,
  getScoreButton,
  openSummary,
  recordReinforcer,
  recordTrial,
  startSession,
} = require('../steps/session');
const {
  createLibraryProgram,
  openSeededProgram,
} = require('../steps/sessionProgram');
const {expect, signIn, test} = require('../support');
const {captureScreen} = require('./capture');

const LONG_INSTRUCTION =
  'Look at this picture very carefully, take all the time that you need, and then tell me in a whole sentence what you see. (Wait five seconds, and point to the picture only if your child looks away from it twice.)';

const captureTurn = async (page, name) => {
  await expect(getScoreButton(page, 'Correct')).toBeEnabled();
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(page, name);
};

const captureBothOrientations = async (page, name) => {
  const {width, height} = page.viewportSize();
  await captureTurn(page, name);
  if (width < 600) {
    await page.setViewportSize({width: height, height: width});
    await captureTurn(page, `${name}-landscape`);
    await page.setViewportSize({width, height});
  }
};

const closeTopDialog = page =>
  getButton(page.getByRole('dialog').last(), 'Close').last().click();

test('Session setup without cards', async ({page, email}) => {
  await signIn(page, email);
  await addChild(page, 'Maya');
  await openChild(page, 'Maya');
  await page.getByRole('tab', {name: 'Session'}).click();
  await captureScreen(page, 'session-setup-empty');
  await getButton(page, 'How a trial works').click();
  await captureScreen(page, 'session-guide');
});

test('A teaching session and its summary', async ({page, email}) => {
  const records = createLibraryProgram(
    ['Farm animals', 'Find the clothes', 'One-step directions'],
    {schedule: {type: 'FR', value: 3}},
  );
  records.child[0].criteria = {
    ...records.child[0].criteria,
    acquiredSessions: 1,
    minTrialsPerSession: 2,
  };
  await openSeededProgram(page, email, records);
  await startSession(page, async () => {
    await captureScreen(page, 'session-setup');
    await page.getByRole('radio', {name: 'Maintenance'}).click();
    await captureScreen(page, 'session-setup-nothing-mastered');
    await page.getByRole('radio', {name: 'Teaching'}).click();
  });

  await getButton(page, 'Reinforcer').click();
  await captureScreen(page, 'session-reinforcer');
  await closeTopDialog(page);
  await recordReinforcer(page, 'Bubbles');
  for (let index = 0; index < 3; index += 1) {
    await recordTrial(page, 'Correct');
  }
  await page.getByRole('radio', {name: 'Verbal'}).click();
  await captureBothOrientations(page, 'session-picture');
  await recordTrial(page, 'Correct');
  for (let index = 0; index < 4; index += 1) {
    await recordTrial(page, 'Correct');
  }
  await recordTrial(page, 'No response');
  await captureScreen(page, 'session-confirmation');

  await getButton(page, 'Pause').click();
  await expect(getButton(page, 'Resume')).toBeVisible();
  await captureScreen(page, 'session-paused');
  await getButton(page, 'Behavior').click();
  await page.getByRole('radio', {name: 'Toy put away'}).click();
  await page.getByRole('radio', {name: 'Throwing'}).click();
  await captureScreen(page, 'session-behavior');
  await getButton(page, 'Manage lists').click();
  await getButton(page, 'Rename Crying').click();
  await captureScreen(page, 'session-manage-lists');

  await page.reload();
  await expect(getButton(page, 'Finish')).toBeVisible();
  await captureScreen(page, 'session-interrupted');
  await getButton(page, 'Resume').click();
  await getButton(page, 'End session').click();
  await captureScreen(page, 'session-end');
  await getButton(page, 'Keep going').click();
  await openSummary(page);
  await captureScreen(page, 'session-summary');
  await closeSummary(page);
});

test('Each presentation', async ({page, email}) => {
  const records = createLibraryProgram([
    'Find the clothes',
    'Same kind: farm animals',
    'Copies actions with objects',
    'Fruit',
    'Toys',
  ]);
  const cards = records.skill.map(skill =>
    records.card.find(card => card.skillId === skill.id),
  );
  Object.assign(cards[3], {sdText: LONG_INSTRUCTION});
  Object.assign(cards[4], {
    sdText: 'Read it.',
    displayText: 'mom',
    imageKey: null,
    extraImageKeys: [],
    bgColor: '#FFF1CF',
  });
  records.skill[1].choiceCount = 4;
  await openSeededProgram(page, email, records);
  await startSession(page, async () => {
    await page.getByRole('radio', {name: 'Sequential'}).click();
    await page.getByRole('switch', {name: 'Error correction'}).click();
    for (const {name} of records.skill.slice(1)) {
      await page.getByRole('checkbox', {name, exact: true}).click();
    }
  });

  for (const name of ['choice', 'match', 'instruction', 'long-text', 'word']) {
    await captureBothOrientations(page, `session-${name}`);
    for (let index = 0; index < 5; index += 1) {
      await recordTrial(page, 'Correct');
    }
    await recordReinforcer(page, 'Praise');
  }
  await recordTrial(page, 'Incorrect');
  await captureTurn(page, 'session-correction');
  await endSession(page);
});

test('Maintenance and baseline', async ({page, email}) => {
  const records = createLibraryProgram(['Farm animals']);
  for (const card of records.card.slice(0, 2)) {
    card.status = 'mastered';
    card.statusChangedAt = '2020-06-01T09:00:00.000Z';
  }
  await openSeededProgram(page, email, records);
  await startSession(page, async () => {
    await page.getByRole('radio', {name: 'Maintenance · 2 due'}).click();
    await captureScreen(page, 'session-setup-maintenance');
  });
  await recordTrial(page, 'Correct');
  await recordTrial(page, 'Incorrect');
  await openSummary(page);
  await captureScreen(page, 'session-summary-maintenance');
  await closeSummary(page);

  await startSession(page, async () => {
    await page.getByRole('radio', {name: 'Baseline'}).click();
    await page.getByRole('switch', {name: 'Left-handed layout'}).click();
  });
  await captureBothOrientations(page, 'session-baseline-left-handed');
});
