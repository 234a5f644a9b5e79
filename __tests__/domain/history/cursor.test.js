import { advanceCursor, INITIAL_CURSOR, OVERLAP_MS } from '../../../domain/history/cursor.js';

const UPDATED_AT = 5_000_000;
const READ_AT = 9_000_000;
const buildRead = (startedAt) => ({ latestUpdatedAt: UPDATED_AT, startedAt, endedAt: startedAt });
const firstCursor = advanceCursor(INITIAL_CURSOR, buildRead(READ_AT));

test('overlaps the newest document after reading it', () => {
  expect(firstCursor.fromMs).toBe(UPDATED_AT - OVERLAP_MS);
});

test('keeps the overlap while an earlier write can still commit', () => {
  expect(advanceCursor(firstCursor, buildRead(READ_AT + OVERLAP_MS - 1))).toEqual(firstCursor);
});

test('moves past the newest document once the overlap has elapsed', () => {
  expect(advanceCursor(firstCursor, buildRead(READ_AT + OVERLAP_MS)).fromMs).toBe(UPDATED_AT + 1);
});
