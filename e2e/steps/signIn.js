const {getButton} = require('./session');

const requestCode = async (page, email) => {
  await page.getByRole('textbox', {name: 'Email', exact: true}).fill(email);
  await page.getByRole('button', {name: 'Send code'}).click();
};

const submitCode = async (page, code) => {
  await page.getByRole('textbox', {name: '6-digit code'}).fill(code);
  await getButton(page, 'Sign in').click();
};

/** Returns a well-formed code that differs from `code`. */
const getWrongCode = code => (code === '000000' ? '111111' : '000000');

module.exports = {getWrongCode, requestCode, submitCode};
