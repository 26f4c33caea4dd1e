const POLL_INTERVAL_MS = 100;

/** Polls readValue and returns its first truthy result. */
export const waitUntil = async (
  readValue,
  { description, timeoutMs = 60_000 },
) => {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await readValue();
    if (value) {
      return value;
    }
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`timeout after ${timeoutMs} ms waiting for ${description}`);
};
