const {addChild, openChild} = require('../steps/children');
const {
  chooseCustomStart,
  chooseOption,
  getSavedGraphs,
  openGraphs,
} = require('../steps/graphs');
const {
  addSessionRecords,
  createProgramRecords,
  getPastDate,
  seedHistory,
  seedRecords,
} = require('../steps/seed');
const {waitUntilSynced} = require('../steps/sync');
const {expect, signIn, test} = require('../support');
const {captureScreen} = require('./capture');

const openSeededGraphs = async (page, email) => {
  await signIn(page, email);
  await waitUntilSynced(page);
  await openChild(page, 'Maya');
  await openGraphs(page);
};

test('Graphs without records', async ({page, email}) => {
  await signIn(page, email);
  await addChild(page, 'Maya');
  await openChild(page, 'Maya');
  await page.getByRole('tab', {name: 'Graphs'}).click();
  await expect(page.getByText('Progress shows up here')).toBeVisible();
  await captureScreen(page, 'graphs-empty');
});

test('Graphs with one point and with none', async ({page, email}) => {
  const records = createProgramRecords();
  addSessionRecords(records, getPastDate(12), [
    {result: 'correct'},
    {result: 'incorrect'},
  ]);
  await seedRecords(email, records);
  await openSeededGraphs(page, email);
  await captureScreen(page, 'graphs-one-point');
  await page.getByRole('radio', {name: '7 days'}).click();
  await captureScreen(page, 'graphs-no-points');
});

test('Graphs with six weeks', async ({page, email}) => {
  await seedHistory(email);
  await openSeededGraphs(page, email);
  await getSavedGraphs(page).first().click();
  await page.getByRole('img', {name: 'Percent independent'}).click();
  await captureScreen(page, 'graphs');

  await page.getByRole('button', {name: 'Measure: '}).click();
  await captureScreen(page, 'graphs-select');
  await page.getByRole('radio', {name: 'Prompt levels'}).click();
  await page.getByRole('radio', {name: 'Bar graph'}).click();
  await captureScreen(page, 'graphs-prompt-levels');

  await chooseOption(page, 'Skill or behavior', 'All behaviors');
  await page.getByRole('radio', {name: 'Table'}).click();
  await captureScreen(page, 'graphs-table');

  await page.getByRole('button', {name: 'Phase lines'}).click();
  await captureScreen(page, 'graphs-phase-lines');
  await page.getByRole('button', {name: 'Close'}).click();
  await page.getByRole('button', {name: 'Progress report'}).click();
  await captureScreen(page, 'graphs-export');
});

test('Graphs with three years', async ({page, email}) => {
  await seedHistory(email, {
    childCount: 1,
    dayCount: 1095,
    trialsPerDay: 10,
    isRegular: true,
  });
  await openSeededGraphs(page, email);
  await page.getByRole('radio', {name: '90 days'}).click();
  await expect(page.getByRole('img', {name: '90 points'})).toBeVisible();
  await captureScreen(page, 'graphs-90-points');
  await chooseCustomStart(page, getPastDate(1094));
  await expect(page.getByRole('img', {name: '1095 points'})).toBeVisible();
  await captureScreen(page, 'graphs-three-years');
});
