const {
  chooseOption,
  getSavedGraphs,
  getTableValues,
  openGraphs,
} = require('../steps/graphs');
const {
  addSessionRecords,
  createProgramRecords,
  getPastDate,
} = require('../steps/seed');
const {openSeededProgram} = require('../steps/sessionProgram');
const {expect, test} = require('../support');

const CORRECT = {result: 'correct'};
const INCORRECT = {result: 'incorrect'};

test('acceptance check 11: graph', async ({page, email}) => {
  const records = createProgramRecords();
  addSessionRecords(records, getPastDate(5), [
    CORRECT,
    INCORRECT,
    INCORRECT,
    INCORRECT,
  ]);
  addSessionRecords(records, getPastDate(3), [CORRECT, INCORRECT]);
  addSessionRecords(records, getPastDate(1), [CORRECT, CORRECT, CORRECT]);
  await openSeededProgram(page, email, records);
  await openGraphs(page);

  await chooseOption(page, 'Measure', 'Percent correct');
  await page.getByRole('radio', {name: '7 days'}).click();
  await page.getByRole('radio', {name: 'Line graph'}).click();
  await page.getByRole('button', {name: 'Save graph'}).click();

  await expect(
    page.getByRole('img', {name: 'Percent correct: 3 points'}),
  ).toBeVisible();
  await expect(getSavedGraphs(page)).toHaveAccessibleName(
    'All skills Percent correct · 7 days',
  );
  await page.getByRole('radio', {name: 'Table'}).click();
  await expect(getTableValues(page)).toHaveText([
    '100% · 3 of 3',
    '50% · 1 of 2',
    '25% · 1 of 4',
  ]);
});
