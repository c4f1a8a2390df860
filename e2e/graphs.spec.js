const {openChild} = require('./steps/children');
const {
  chooseOption,
  getSavedGraphs,
  openGraphs,
  readSharedFile,
} = require('./steps/graphs');
const {
  addSessionRecords,
  createProgramRecords,
  getPastDate,
} = require('./steps/seed');
const {getButton} = require('./steps/session');
const {openSeededProgram} = require('./steps/sessionProgram');
const {expect, goOffline, test} = require('./support');

test.beforeEach(async ({page, email}) => {
  const records = createProgramRecords();
  addSessionRecords(records, getPastDate(2), [
    {result: 'correct'},
    {result: 'incorrect'},
  ]);
  await openSeededProgram(page, email, records);
  await openGraphs(page);
});

test('shows the counts of a tapped point', async ({page}) => {
  await page.getByRole('img', {name: 'Percent independent: 1 point'}).click();
  await expect(page.getByText('50% · 1 of 2')).toBeVisible();
});

test('changes a saved graph in place', async ({page}) => {
  await page.getByRole('button', {name: 'Save graph'}).click();
  await chooseOption(page, 'Skill or behavior', 'Farm animals');
  await chooseOption(page, 'Card', 'Cow');
  await chooseOption(page, 'Measure', 'Trial count');
  await page.getByRole('button', {name: 'Save changes'}).click();
  await expect(getSavedGraphs(page)).toHaveText(['CowTrial count · 30 days']);
});

test('reopens a saved graph after a relaunch', async ({page}) => {
  await chooseOption(page, 'Measure', 'Prompt levels');
  await page.getByRole('button', {name: 'Save graph'}).click();
  await expect(getSavedGraphs(page)).toHaveCount(1);
  await page.reload();
  await openChild(page, 'Maya');
  await openGraphs(page);
  await getSavedGraphs(page).click();
  await expect(
    page.getByRole('img', {name: 'Prompt levels: 1 point'}),
  ).toBeVisible();
});

test('deletes a saved graph', async ({page}) => {
  await page.getByRole('button', {name: 'Save graph'}).click();
  await page.getByRole('button', {name: 'Delete graph: '}).click();
  await getButton(page, 'Delete').click();
  await expect(
    page.getByText('Save a graph and it appears here'),
  ).toBeVisible();
});

test('draws a phase line with its label', async ({page}) => {
  await page.getByRole('radio', {name: '7 days'}).click();
  await page.getByRole('button', {name: 'Phase lines'}).click();
  await page.getByRole('textbox', {name: 'What changed'}).fill('<b>New</b>');
  await page.getByRole('button', {name: 'Add line'}).click();
  await expect(
    page.getByRole('img', {name: 'Percent independent'}),
  ).toContainText('<b>New</b>');
});

test('shares a progress report offline', async ({page}) => {
  await goOffline(page);
  await page.getByRole('button', {name: 'Progress report'}).click();
  expect(await readSharedFile(page, 'Share PDF')).toContain('50% · 1 of 2');
});
