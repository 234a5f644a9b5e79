// The position of an incremental read. `updatedAt` is a write's request time, so a write can become visible
// after a later one: each read overlaps the previous one until no such write can be in progress.

export const OVERLAP_MS = 60_000;

/** `fromMs` and `latestUpdatedAt` are server times; `observedAt` is the device time of seeing the latter. */
export const INITIAL_CURSOR = { fromMs: 0, latestUpdatedAt: 0, observedAt: 0 };

/** @param read A complete read: the greatest `updatedAt` in it, and the device times of its start and end. */
export function advanceCursor(cursor, { latestUpdatedAt, startedAt, endedAt }) {
  const hasOverlapElapsed = startedAt - cursor.observedAt >= OVERLAP_MS;
  const fromMs = Math.max(cursor.fromMs, hasOverlapElapsed ? cursor.latestUpdatedAt + 1 : 0);
  if (latestUpdatedAt <= cursor.latestUpdatedAt) return { ...cursor, fromMs };
  return { fromMs: Math.max(fromMs, latestUpdatedAt - OVERLAP_MS), latestUpdatedAt, observedAt: endedAt };
}
