import {UnexpectedBodyError} from './httpClient';

/** @typedef {import('./apiTypes').paths} Paths */

/** Resolves to the report's status. `id` is the idempotency key. @see {Paths['/reports/send']} */
export const postReport = async (http, {id, childId, date, events}) => {
  const {data} = await http.post('/reports/send', {id, childId, date, events});
  if (!data?.status) {
    throw new UnexpectedBodyError('POST /reports/send returned no status.');
  }
  return data.status;
};
