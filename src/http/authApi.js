import {UnexpectedBodyError} from './httpClient';

/** @typedef {import('./apiTypes').paths} Paths */

/** @see {Paths['/auth/code']} */
export const postSignInCode = (http, email) => http.post('/auth/code', {email});

/** Resolves to {token, account}. @see {Paths['/auth/verify']} */
export const postVerification = async (http, {email, code}) => {
  const {data} = await http.post('/auth/verify', {email, code});
  if (!data?.token) {
    throw new UnexpectedBodyError('POST /auth/verify returned no token.');
  }
  return data;
};

/** @see {Paths['/auth/logout']} */
export const postLogout = http => http.post('/auth/logout');

/** @see {Paths['/account']} */
export const deleteServerAccount = async http => {
  const {status} = await http.delete('/account');
  if (status !== 204) {
    throw new UnexpectedBodyError(`DELETE /account returned status ${status}.`);
  }
};
