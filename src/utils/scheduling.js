/** Resolves in a later task, which lets touches and rendering run in between. */
export const yieldToEventLoop = () =>
  new Promise(resolve => setTimeout(resolve));
