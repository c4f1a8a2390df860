import {createAuthHeaders, UnexpectedBodyError} from './httpClient';

/** @typedef {import('./apiTypes').paths} Paths */

const UPLOAD_TIMEOUT_MS = 120_000;

const getMediaPath = storageKey => `/media/${encodeURIComponent(storageKey)}`;

const postForStoredImage = async (http, path, body, config) => {
  const {data} = await http.post(path, body, config);
  if (!data?.storageKey) {
    throw new UnexpectedBodyError(`POST ${path} returned no storageKey.`);
  }
  return data;
};

/** Uploads the form part of a JPEG file. Resolves to {storageKey, width, height}. @see {Paths['/media']} */
export const postImage = (http, filePart) => {
  const body = new FormData();
  body.append('file', filePart);
  return postForStoredImage(http, '/media', body, {timeout: UPLOAD_TIMEOUT_MS});
};

/** Has the server fetch `url`. Resolves to {storageKey, width, height}. @see {Paths['/media/from-url']} */
export const postImageUrl = (http, url) =>
  postForStoredImage(http, '/media/from-url', {url});

/** Resolves to whether the server holds the file of `storageKey`. @see {Paths['/media/{storage_key}']} */
export const checkImageExists = async (http, storageKey) => {
  try {
    await http.head(getMediaPath(storageKey));
    return true;
  } catch (error) {
    if (error.status === 404) {
      return false;
    }
    throw error;
  }
};

/** Returns the {url, headers} with which `files.download` fetches the file of `storageKey`. */
export const createDownloadRequest = ({apiUrl, token}, storageKey) => ({
  url: `${apiUrl}${getMediaPath(storageKey)}`,
  headers: createAuthHeaders(token),
});
