const TIME_SLICE_MS = 10;

/** Resolves in a later task, which lets touches and rendering run in between. */
export const yieldToEventLoop = () =>
  new Promise(resolve => setTimeout(resolve));

/** Like `items.forEach`, but yields to the event loop after each `TIME_SLICE_MS`. */
export const processInTimeSlices = async (items, processItem) => {
  let sliceStartMs = Date.now();
  for (const item of items) {
    processItem(item);
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStartMs = Date.now();
    }
  }
};
