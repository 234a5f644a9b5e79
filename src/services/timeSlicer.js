// Divides long work into blocks, so that touches and frames are handled in between.

const MAX_BLOCK_DURATION_MS = 16;

/** Returns `yieldIfDue`. Await it before each step of one piece of work. */
export function createTimeSlicer() {
  let blockStartedAt = Date.now();
  return async function yieldIfDue() {
    if (Date.now() - blockStartedAt < MAX_BLOCK_DURATION_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    blockStartedAt = Date.now();
  };
}
