const NETWORK_MESSAGE =
  'Corbel can’t reach the server. Check your connection and try again.';
const SERVER_MESSAGE = 'The server couldn’t do that. Try again in a moment.';
const UNEXPECTED_MESSAGE = 'Something went wrong. Try again.';
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** The error that thunks and queries report. `message` is fit for users. */
export class AppError extends Error {
  constructor({ code, message, status = null, fieldErrors = {}, cause }) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.status = status;
    this.fieldErrors = fieldErrors;
    this.isNetworkError = code === 'network_error';
    this.cause = cause;
  }
}

/** Converts the failure of an axios request or a file download. */
export const toRequestError = cause => {
  if (!cause.response) {
    return new AppError({ code: 'network_error', message: NETWORK_MESSAGE });
  }
  /** @type {Partial<import('./schema').ProblemDetails>} */
  const problem = cause.response.data ?? {};
  return new AppError({
    status: cause.response.status,
    code: problem.code ?? 'request_failed',
    message: problem.detail ?? SERVER_MESSAGE,
    fieldErrors: Object.fromEntries(
      (problem.errors ?? []).map(({ field, message }) => [field, message]),
    ),
  });
};

export const toAppError = cause =>
  cause instanceof AppError
    ? cause
    : new AppError({ code: 'unexpected', message: UNEXPECTED_MESSAGE, cause });

/** Reports whether the server refused a request for good, without applying it. */
export const isRejection = ({ status }) =>
  status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
