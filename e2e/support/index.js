const {API_URL} = require('./addresses');
const {goOffline, goOnline, reportOffline} = require('./network');

module.exports = {
  ...require('./deviceState'),
  ...require('./fixtures'),
  ...require('./mailbox'),
  ...require('./signIn'),
  API_URL,
  goOffline,
  goOnline,
  reportOffline,
};
