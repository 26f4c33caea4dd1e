import axios from 'axios';
import { toRequestError } from './errors';

const DEFAULT_TIMEOUT_MS = 20_000;

export const buildAuthorization = token => `Bearer ${token}`;

/**
 * Creates the axios instance of a store. Its requests reject with an AppError.
 * `adapter` replaces the transport; undefined selects the platform's.
 */
export const createApiClient = ({
  apiUrl,
  adapter,
  getToken,
  onSessionInvalid,
}) => {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    adapter,
  });

  client.interceptors.request.use(request => {
    const token = getToken();
    if (token && !request.headers.Authorization) {
      request.headers.Authorization = buildAuthorization(token);
    }
    return request;
  });

  client.interceptors.response.use(undefined, error => {
    const hasCurrentToken =
      error.config?.headers.Authorization === buildAuthorization(getToken());
    if (error.response?.status === 401 && hasCurrentToken) {
      onSessionInvalid();
    }
    throw toRequestError(error);
  });

  return client;
};
