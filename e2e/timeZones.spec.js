const {openChild} = require('./steps/children');
const {
  chooseReportDate,
  getDateButton,
  getEventRows,
  openReports,
} = require('./steps/reports');
const {createProgramRecords, seedRecords} = require('./steps/seed');
const {endSession, recordTrial, startSession} = require('./steps/session');
const {expect, signIn, test} = require('./support');

/** Returns a function that changes the time zone of the open `page`. */
const createTimeZoneSetter = async page => {
  const devTools = await page.context().newCDPSession(page);
  return timezoneId =>
    devTools.send('Emulation.setTimezoneOverride', {timezoneId});
};

const startSessionAt = async (page, email, time) => {
  await seedRecords(email, createProgramRecords());
  await page.clock.setSystemTime(time);
  await signIn(page, email);
  await openChild(page, 'Maya');
  await startSession(page);
};

const recordTrialAt = async (page, time) => {
  await page.clock.setSystemTime(time);
  await recordTrial(page, 'Correct');
};

for (const [timezoneId, offset] of [
  ['Pacific/Kiritimati', '+14:00'],
  ['Pacific/Pago_Pago', '-11:00'],
]) {
  test.describe(`UTC${offset}`, () => {
    test.use({timezoneId});

    test('00:30 and 23:30 are on the picked day', async ({page, email}) => {
      await startSessionAt(page, email, `2025-06-10T00:20:00${offset}`);
      await recordTrialAt(page, `2025-06-10T00:30:00${offset}`);
      await recordTrialAt(page, `2025-06-10T23:30:00${offset}`);
      await endSession(page);
      await page.clock.setSystemTime(`2025-06-15T12:00:00${offset}`);
      await openReports(page);

      await chooseReportDate(page, '2025-06-10');

      await expect(getDateButton(page)).toHaveText('Tue, Jun 10');
      await expect(getEventRows(page)).toHaveText([
        /^12:30:\d\d AM/,
        /^11:30:\d\d PM/,
      ]);
    });
  });
}

test.describe('the end of daylight saving', () => {
  test.use({timezoneId: 'America/New_York'});

  test('the repeated hour keeps its order', async ({page, email}) => {
    await startSessionAt(page, email, '2025-11-02T01:30:00-04:00');
    await recordTrialAt(page, '2025-11-02T01:45:00-04:00');
    await recordTrialAt(page, '2025-11-02T01:15:00-05:00');
    await recordTrialAt(page, '2025-11-02T23:30:00-05:00');
    await endSession(page);

    await openReports(page);

    await expect(getEventRows(page)).toHaveText([
      /^1:45:\d\d AM UTC-04:00/,
      /^1:15:\d\d AM UTC-05:00/,
      /^11:30:\d\d PM UTC-05:00/,
    ]);
  });
});

test('a zone change during a session moves no event', async ({page, email}) => {
  const setTimeZone = await createTimeZoneSetter(page);
  await setTimeZone('Pacific/Kiritimati');
  await startSessionAt(page, email, '2025-06-11T00:20:00+14:00');
  await recordTrialAt(page, '2025-06-11T00:30:00+14:00');
  await setTimeZone('Pacific/Pago_Pago');
  await recordTrialAt(page, '2025-06-09T23:40:00-11:00');
  await endSession(page);

  await openReports(page);

  await expect(getDateButton(page)).toHaveText('Today, Jun 9');
  await expect(getEventRows(page)).toHaveText([/^11:40:\d\d PM/]);
  await chooseReportDate(page, '2025-06-11');
  await expect(getEventRows(page)).toHaveText([/^12:30:\d\d AM/]);
});
