/** Returns the error with which `files.download` rejects a non-2xx response. */
export const createDownloadError = (url, status) =>
  Object.assign(new Error(`GET ${url} returned status ${status}`), {status});
