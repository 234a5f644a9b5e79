// Five years of heavy use against Android's limits for AsyncStorage.
import { MAX_TEXT_LENGTH } from '../../domain/marker.js';
import { createUploadService } from '../../src/services/uploads/uploadService.js';
import { recordSession } from '../support/historyFactories.js';
import { launchLocalHistory } from '../support/localHistory.js';
import { buildMarker, buildMarkerSummary } from '../support/markerFactories.js';
import { createMarkerServices } from '../support/markerServices.js';
import { createMemoryBackend } from '../support/memoryBackend.js';

const MAX_TOTAL_BYTES = 6_000_000;
const MAX_VALUE_BYTES = 2_000_000;
// Two trips a week, and a submission every week.
const SESSION_COUNT = 520;
const PASSES_PER_SESSION = 40;
const VIEWED_MARKER_COUNT = 1500;
const SENT_SUBMISSION_COUNT = 260;
const QUEUED_SUBMISSION_COUNT = 100;
const LONGEST_TEXT = 'x'.repeat(MAX_TEXT_LENGTH);
let valueSizes;

async function recordSessions(history) {
  for (let index = 0; index < SESSION_COUNT; index += 1) {
    const markers = Array.from({ length: PASSES_PER_SESSION }, () => buildMarkerSummary());
    await recordSession(history, { markers });
    await history.saveMarker(markers[0]);
    await history.addManualVisit({ marker: markers[1], note: 'x'.repeat(1000) });
  }
}

async function viewMarkers(adapters) {
  const viewedMarkers = Array.from({ length: VIEWED_MARKER_COUNT }, (_, index) =>
    buildMarker({ text: LONGEST_TEXT, lat: 30 + index / 1000 }),
  );
  const { markers } = await createMarkerServices(await createMemoryBackend(viewedMarkers), { adapters });
  for (const { id } of viewedMarkers) await markers.getMarker(id);
}

async function submitMarkers(adapters, account) {
  const uploads = createUploadService({ ...adapters, account, callFunction: async () => ({}) });
  const fields = {
    title: 'Old Stage Crossing',
    category: 'historical_marker',
    text: LONGEST_TEXT,
    lat: 30,
    lng: -97,
  };
  await uploads.load();
  for (let index = 0; index < SENT_SUBMISSION_COUNT + QUEUED_SUBMISSION_COUNT; index += 1) {
    adapters.network.setOnline(index < SENT_SUBMISSION_COUNT);
    await uploads.enqueueSubmission({ fields });
    await uploads.processQueue();
  }
}

beforeAll(async () => {
  const { account, adapters, history } = await launchLocalHistory({ userId: 'ada' });
  await recordSessions(history);
  await viewMarkers(adapters);
  await submitMarkers(adapters, account);
  valueSizes = [...adapters.storage.values].map(([key, text]) => Buffer.byteLength(key + text));
});

test('keeps all values within 6 MB', () => {
  expect(valueSizes.reduce((sum, size) => sum + size)).toBeLessThan(MAX_TOTAL_BYTES);
});

test('keeps each value within 2 MB', () => {
  expect(Math.max(...valueSizes)).toBeLessThan(MAX_VALUE_BYTES);
});
