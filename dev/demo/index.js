// The generator imports the app's own rules, which need Babel under Node.
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '../..');

require('@babel/register')({
  cwd: ROOT_DIRECTORY,
  // Its source map support would replace Playwright's and misplace every stack trace.
  sourceMaps: false,
  only: ['src', 'testing', 'dev/demo/history'].map(directory =>
    path.join(ROOT_DIRECTORY, directory),
  ),
});

const {
  generateHistory,
  getDaytimeHistoryEnd,
} = require('./history/generateHistory');
const {openAccount, pushChanges} = require('./serverAccount');

/**
 * Signs in as `email` and pushes a generated history; the other options are those of `generateHistory`.
 * Resolves to {http, token, account, changeCount}. An account that already has records is left as it is.
 */
const loadDemoAccount = async ({apiUrl, mailboxUrl, email, ...options}) => {
  const session = await openAccount({apiUrl, mailboxUrl, email});
  const {data} = await session.http.get('/sync', {params: {since: 0}});
  const changeCount =
    data.cursor === 0
      ? await pushChanges(session.http, generateHistory(options))
      : 0;
  return {...session, changeCount};
};

module.exports = {
  generateHistory,
  getDaytimeHistoryEnd,
  loadDemoAccount,
  openAccount,
  pushChanges,
};
