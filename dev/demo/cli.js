const {DEVELOPMENT_PORTS} = require('../ports');
const {getDaytimeHistoryEnd, loadDemoAccount} = require('./index');

const [email = 'demo@example.com'] = process.argv.slice(2);
const apiUrl = `http://localhost:${DEVELOPMENT_PORTS.api}`;
const mailboxUrl = `http://localhost:${DEVELOPMENT_PORTS.mailbox}`;

const runDemo = async () => {
  const {changeCount} = await loadDemoAccount({
    apiUrl,
    mailboxUrl,
    email,
    now: getDaytimeHistoryEnd(new Date()),
  });
  console.log(
    changeCount > 0
      ? `Loaded ${changeCount} records into ${email}.`
      : `${email} already has records. Pass another address: npm run demo -- <email>`,
  );
  console.log(`Sign in as ${email}. The code appears at ${mailboxUrl}`);
};

runDemo().catch(error => {
  console.error(
    error.code === 'ECONNREFUSED'
      ? 'The server is not running. Start it with: npm run dev'
      : (error.response?.data.error?.message ?? error.message),
  );
  process.exitCode = 1;
});
