import {UnexpectedBodyError} from './httpClient';

/** @typedef {import('./apiTypes').paths} Paths */

/** A full batch is about 500 KB, which takes over a minute on a slow connection. */
const PUSH_TIMEOUT_MS = 120_000;

/** Resolves to {epoch, results}, with one result per change, in order. @see {Paths['/sync']} */
export const postChanges = async (http, changes) => {
  const {data} = await http.post(
    '/sync',
    {changes},
    {timeout: PUSH_TIMEOUT_MS},
  );
  if (!data?.epoch || data.results?.length !== changes.length) {
    throw new UnexpectedBodyError(
      `POST /sync did not return ${changes.length} results.`,
    );
  }
  return data;
};

/** Resolves to {epoch, changes, cursor, hasMore, remainingCount}. @see {Paths['/sync']} */
export const getChanges = async (http, since) => {
  const {data} = await http.get('/sync', {params: {since}});
  if (!data?.epoch || !Array.isArray(data.changes)) {
    throw new UnexpectedBodyError('GET /sync returned no changes.');
  }
  return data;
};
