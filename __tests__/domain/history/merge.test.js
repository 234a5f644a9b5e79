import { mergeRemoteRecord } from '../../../domain/history/merge.js';
import { isPending } from '../../../domain/history/records.js';

const buildLocalRecord = (value, revision, syncedRevision = null) => ({
  id: 'a',
  value,
  revision,
  syncedRevision,
});
const buildRemoteRecord = (value, revision) => buildLocalRecord(value, revision, revision);

test('acknowledges a pending change that the server already has', () => {
  const value = { savedAt: 1 };
  expect(
    isPending(mergeRemoteRecord('savedMarkers', buildLocalRecord(value, 5), buildRemoteRecord(value, 5))),
  ).toBe(false);
});

test('keeps an earlier pass pending when both devices used the same revision', () => {
  const record = mergeRemoteRecord(
    'visits',
    buildLocalRecord({ passedAt: 1 }, 5),
    buildRemoteRecord({ passedAt: 2 }, 5),
  );
  expect(isPending(record)).toBe(true);
});

test.each([
  ['this device', buildLocalRecord(null, 1), buildRemoteRecord({ endedAt: 1 }, 9)],
  ['another device', buildLocalRecord({ endedAt: 1 }, 9), buildRemoteRecord(null, 1)],
])('prefers the deletion of a session on %s to a later change', (_description, local, remote) => {
  expect(mergeRemoteRecord('sessions', local, remote).value).toBeNull();
});

test('does not restore the note of a manual visit that was removed and added again', () => {
  const local = buildLocalRecord({ visitedAt: 2, note: '' }, 9, 5);
  const remote = buildRemoteRecord({ visitedAt: 1, note: 'Behind the oak' }, 5);
  expect(mergeRemoteRecord('manualVisits', local, remote).value).toEqual(local.value);
});
