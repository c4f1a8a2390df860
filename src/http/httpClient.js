import axios from 'axios';

const REQUEST_TIMEOUT_MS = 30_000;

/** A failed request. `status` is null and `code` is `network_unavailable` when no response arrived. */
export class HttpError extends Error {
  name = 'HttpError';

  constructor({message, response}) {
    const details = response?.data?.error ?? {};
    super(details.message ?? message);
    this.status = response?.status ?? null;
    this.code = response
      ? (details.code ?? 'unexpected_response')
      : 'network_unavailable';
    this.details = details;
    this.retryAfterSec = Number(response?.headers['retry-after']) || null;
  }
}

/** A 200 whose body is not the API's, such as a captive portal's page. */
export class UnexpectedBodyError extends Error {
  name = 'UnexpectedBodyError';
}

export const createAuthHeaders = token => ({Authorization: `Bearer ${token}`});

/** Creates the axios client. Its requests reject with an HttpError. */
export const createHttpClient = ({
  apiUrl,
  adapter,
  token,
  signal,
  onUnauthorized,
}) => {
  const client = axios.create({
    baseURL: apiUrl,
    adapter,
    signal,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? createAuthHeaders(token) : {},
  });
  client.interceptors.response.use(undefined, axiosError => {
    const error = new HttpError(axiosError);
    if (error.status === 401) {
      onUnauthorized?.(error);
    }
    throw error;
  });
  return client;
};
