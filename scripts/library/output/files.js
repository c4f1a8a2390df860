const fs = require('node:fs');
const path = require('node:path');

/** Replaces a file by rename, so a watching bundler never reads a partial one. */
const writeFileAtomically = (filePath, content) => {
  const data = Buffer.from(content);
  if (fs.existsSync(filePath) && data.equals(fs.readFileSync(filePath))) {
    return;
  }
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  fs.mkdirSync(path.dirname(filePath), {recursive: true});
  fs.writeFileSync(temporaryPath, data);
  fs.renameSync(temporaryPath, filePath);
};

/** Writes a JSON array with one record per line, which keeps diffs readable. */
const writeRecords = (filePath, records) =>
  writeFileAtomically(
    filePath,
    `[\n${records.map(record => JSON.stringify(record)).join(',\n')}\n]\n`,
  );

module.exports = {writeFileAtomically, writeRecords};
