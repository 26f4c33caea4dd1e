/**
 * Returns a function that runs async tasks one at a time, in call order.
 * A task must not await another task of the same queue.
 */
export const createTaskQueue = () => {
  let previousTask = Promise.resolve();
  return task => {
    const result = previousTask.then(task);
    previousTask = Promise.allSettled([result]);
    return result;
  };
};
