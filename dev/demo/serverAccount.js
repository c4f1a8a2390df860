const {setTimeout: sleep} = require('node:timers/promises');
const axios = require('axios');

const BATCH_SIZE = 1000;
const MAILBOX_POLL_INTERVAL_MS = 100;
const MAILBOX_TIMEOUT_MS = 30_000;

const listMessages = async (mailboxUrl, email) =>
  (await axios.get(`${mailboxUrl}/messages`, {params: {to: email}})).data;

const waitForCode = async (mailboxUrl, email, previousMessageCount) => {
  const deadline = Date.now() + MAILBOX_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const messages = await listMessages(mailboxUrl, email);
    if (messages.length > previousMessageCount) {
      return messages[0].text.match(/\b\d{6}\b/)[0];
    }
    await sleep(MAILBOX_POLL_INTERVAL_MS);
  }
  throw new Error(`No code for ${email} within ${MAILBOX_TIMEOUT_MS} ms.`);
};

/** Signs in with the code from the development mailbox. Resolves to {http, token, account}. */
const openAccount = async ({apiUrl, mailboxUrl, email}) => {
  const http = axios.create({baseURL: apiUrl});
  const previousMessages = await listMessages(mailboxUrl, email);
  await http.post('/auth/code', {email});
  const code = await waitForCode(mailboxUrl, email, previousMessages.length);
  const {data} = await http.post('/auth/verify', {email, code});
  http.defaults.headers.common.Authorization = `Bearer ${data.token}`;
  return {http, ...data};
};

const pushBatch = async (http, changes) => {
  const {data} = await http.post('/sync', {changes});
  const refusal = data.results.find(result => result.error);
  if (refusal) {
    throw new Error(`POST /sync refused ${JSON.stringify(refusal)}`);
  }
  return changes.length;
};

/** Pushes the iterable `changes` in batches, and resolves to their number. */
const pushChanges = async (http, changes) => {
  const batch = [];
  let changeCount = 0;
  for (const change of changes) {
    batch.push(change);
    if (batch.length === BATCH_SIZE) {
      changeCount += await pushBatch(http, batch.splice(0));
    }
  }
  return changeCount + (await pushBatch(http, batch));
};

module.exports = {openAccount, pushChanges};
