import { createTaskQueue } from '../../services/storage/taskQueue';

/** Runs one sync cycle at a time, so a push and a pull never overlap. */
export const createSyncRunner = () => {
  const enqueueTask = createTaskQueue();
  let abortController = new AbortController();
  let queuedCycle = null;

  return {
    /** Resolves after a cycle that starts after this call. Waiting callers share one. */
    run(runCycle) {
      const { signal } = abortController;
      queuedCycle ??= enqueueTask(() => {
        queuedCycle = null;
        return runCycle(signal);
      });
      return queuedCycle;
    },

    /** Aborts the requests of the running and the queued cycle, and waits for both. */
    async cancel() {
      abortController.abort();
      abortController = new AbortController();
      queuedCycle = null;
      await enqueueTask(() => {});
    },
  };
};
