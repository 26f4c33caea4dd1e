const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Doubles with each failure. Jitter spreads the clients out after an outage. */
export const calculateRetryDelayMs = failureCount => {
  const delayMs = Math.min(
    INITIAL_DELAY_MS * 2 ** (failureCount - 1),
    MAX_DELAY_MS,
  );
  return delayMs * (0.5 + Math.random() / 2);
};
