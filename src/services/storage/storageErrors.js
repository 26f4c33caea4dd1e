import { AppError } from '../api/errors';

export const throwReadError = cause => {
  throw new AppError({
    code: 'storage_failed',
    message: 'Corbel couldn’t read its data on this phone. Try again.',
    cause,
  });
};

export const throwWriteError = cause => {
  throw new AppError({
    code: 'storage_failed',
    message:
      'Corbel couldn’t save on this phone. Free up some storage and try again.',
    cause,
  });
};
