import {
  selectCompanyId,
  selectSessionKey,
} from '../features/auth/authSelectors';
import { AppError } from '../services/api/errors';

export const getAccountStorage =
  () =>
  (_dispatch, getState, { storage }) =>
    storage.openAccount(selectCompanyId(getState()));

/**
 * Runs `task` after all earlier writes, so that it can read the state, write
 * storage and dispatch without interleaving. Calls must not be nested.
 */
export const runWithWriteLock =
  task =>
  (_dispatch, getState, { runExclusive }) => {
    const companyId = selectCompanyId(getState());
    return runExclusive(() => {
      if (!companyId || companyId !== selectCompanyId(getState())) {
        throw new AppError({
          code: 'unauthenticated',
          message: 'Sign in to save your changes.',
        });
      }
      return task();
    });
  };

/** Runs `task`, or joins the session's running task with the same `name`. */
export const runSharedTask =
  (name, task) =>
  (_dispatch, getState, { getSharedTasks }) => {
    const sharedTasks = getSharedTasks(selectSessionKey(getState()));
    if (!sharedTasks.has(name)) {
      sharedTasks.set(
        name,
        task().finally(() => sharedTasks.delete(name)),
      );
    }
    return sharedTasks.get(name);
  };
