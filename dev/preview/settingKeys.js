// Browser storage names that the stand-ins share with the end-to-end tests,
// which set the localStorage keys to simulate a device state.
module.exports = {
  FILE_DATABASE_NAME: 'preview.files',
  OFFLINE_KEY: 'preview.offline',
  SECRET_KEY: 'preview.secret',
  getPermissionKey: source => `preview.permission.${source}`,
};
