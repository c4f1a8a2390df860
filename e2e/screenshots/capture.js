const path = require('node:path');
const axe = require('axe-core');

const {expect, test} = require('../support');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');
const BLOCKING_IMPACTS = ['serious', 'critical'];

const waitForAssets = page =>
  page.evaluate(async () => {
    await document.fonts.ready;
    await Promise.allSettled([...document.images].map(image => image.decode()));
    await new Promise(resolve =>
      requestAnimationFrame(() => requestAnimationFrame(resolve)),
    );
  });

const listViolations = async page => {
  await page.evaluate(axe.source);
  const {violations} = await page.evaluate(() =>
    window.axe.run({resultTypes: ['violations']}),
  );
  return violations
    .filter(violation => BLOCKING_IMPACTS.includes(violation.impact))
    .flatMap(({id, nodes}) =>
      nodes.map(
        node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`,
      ),
    );
};

/** Saves build/screenshots/<project>/<name>.png, and fails the test on a serious or critical axe violation. */
const captureScreen = async (page, name) => {
  await waitForAssets(page);
  await page.screenshot({
    animations: 'disabled',
    path: path.join(OUTPUT_DIRECTORY, test.info().project.name, `${name}.png`),
  });
  expect
    .soft(await listViolations(page), `axe violations on ${name}`)
    .toEqual([]);
};

module.exports = {captureScreen};
