const isMatch = require('lodash/isMatch');
const Papa = require('papaparse');

const {generateHistory} = require('../dev/demo');
const {openChild} = require('./steps/children');
const {getTableValues, openGraphs, readSharedFile} = require('./steps/graphs');
const {emailReport, openReports, readEmailSection} = require('./steps/reports');
const {getPastDate} = require('./steps/seed');
const {getButton} = require('./steps/session');
const {signInToDemo} = require('./steps/sync');
const {createUniqueEmail, expect, test, waitForMessage} = require('./support');

const DAY_COUNT = 30;
const OPTIONS = {childCount: 1, dayCount: DAY_COUNT, isRegular: true};
const DATES = Array.from({length: DAY_COUNT}, (_, index) => getPastDate(index));

const toPercent = (count, total) => Math.round((100 * count) / total);

/** Counts the generated `changes` of `dates` without any of the app's code. */
const countChanges = (changes, dates) => {
  const listPayloads = entity =>
    changes
      .filter(change => change.entity === entity)
      .map(change => change.payload)
      .filter(payload => dates.includes(payload.localDate));
  const trials = listPayloads('trial');
  const scored = trials.filter(trial => !trial.isCorrection);
  const correct = scored.filter(trial => trial.result === 'correct');
  const independent = correct.filter(trial => trial.prompt === 'independent');
  return {
    trials: trials.length,
    scored: scored.length,
    correct: correct.length,
    correctPercent: toPercent(correct.length, scored.length),
    independent: independent.length,
    independentPercent: toPercent(independent.length, scored.length),
    reinforcers: listPayloads('reinforcementEvent').length,
    behaviors: listPayloads('abcEvent').length,
  };
};

test('a month has the same numbers everywhere', async ({page, email}) => {
  const options = {...OPTIONS, now: new Date()};
  const changes = [...generateHistory(options)];
  const days = DATES.map(date => countChanges(changes, [date]));
  const month = countChanges(changes, DATES);
  await signInToDemo(page, email, options);
  await openChild(page, 'Maya');

  await test.step('graph', async () => {
    await openGraphs(page);
    await page.getByRole('radio', {name: 'Table'}).click();
    await page.getByRole('button', {name: 'earlier days'}).click();
    await expect(getTableValues(page)).toHaveText(
      days.map(
        day =>
          `${day.independentPercent}% · ${day.independent} of ${day.scored}`,
      ),
    );
  });

  await test.step('PDF', async () => {
    await getButton(page, 'Progress report').click();
    const html = await readSharedFile(page, 'Share PDF');
    for (const figure of [
      `${month.trials}</b> Trials`,
      `${month.independentPercent}% · ${month.independent} of ${month.scored}</b> Independent`,
      `${month.behaviors}</b> Behavior events`,
    ]) {
      expect(html.replaceAll(',', '')).toContain(`<b>${figure}`);
    }
  });

  await test.step('CSV', async () => {
    const csv = await readSharedFile(page, 'Share CSV');
    const {data: rows} = Papa.parse(csv, {header: true});
    const countRows = (date, fields) =>
      rows.filter(row => isMatch(row, {Date: date, ...fields})).length;
    expect(days).toMatchObject(
      DATES.map(date => ({
        trials: countRows(date, {Event: 'Trial'}),
        correct: countRows(date, {Result: 'Correct', 'Correction trial': 'No'}),
        reinforcers: countRows(date, {Event: 'Reinforcer'}),
        behaviors: countRows(date, {Event: 'Behavior'}),
      })),
    );
    await getButton(page, 'Close').click();
  });

  await test.step('reports', async () => {
    await openReports(page);
    for (const day of days) {
      await expect(page.getByRole('group')).toHaveText([
        new RegExp(`^${day.trials}Trials`),
        `${day.independentPercent}%Independent`,
        new RegExp(`^${day.reinforcers}Reinforcer`),
        new RegExp(`^${day.behaviors}Behavior`),
      ]);
      await getButton(page, 'Previous day').click();
    }
  });

  await test.step('email', async () => {
    const recipient = createUniqueEmail();
    const day = days.at(-1);
    await getButton(page, 'Next day').click();
    await getButton(page, 'Edit recipients').click();
    await page
      .getByRole('textbox', {name: 'Report recipients'})
      .fill(recipient);
    await getButton(page, 'Save').click();
    await emailReport(page);

    const lines = readEmailSection(await waitForMessage(recipient), 'TOTALS');
    expect(lines).toEqual([
      expect.stringMatching(`^${day.trials} trials`),
      `${day.correct} of ${day.scored} correct (${day.correctPercent}%), ${day.independent} independent (${day.independentPercent}%)`,
      expect.stringMatching(`^${day.reinforcers} reinforcer`),
      expect.stringMatching(`^${day.behaviors} behavior`),
    ]);
  });
});
