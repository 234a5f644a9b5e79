import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { buildRouteFixes } from '../../../../dev/replay/routeFixes.js';
import { buildSampleData, SAMPLE_ROUTE_PATH } from '../../../../dev/sample-data/index.js';
import { parseGpx } from '../../../../domain/gpx.js';
import { createMemoryBackend } from '../../../support/memoryBackend.js';
import {
  findPassedIdsByBruteForce,
  getMinIntervalMs,
  listSortedMarkerIds,
  replayFixes,
} from '../../../support/routeReplay.js';
import { STARTED_AT } from '../../../support/travelFactories.js';

const { markers } = buildSampleData();
const fixes = buildRouteFixes(parseGpx(readFileSync(SAMPLE_ROUTE_PATH, 'utf8')).segments.flat(), {
  startedAt: STARTED_AT,
});
const CONDITIONS = {
  'with signal': {},
  'with the network cut for 40 km': { isOffline: (fixIndex) => fixIndex >= 700 && fixIndex < 1100 },
  'with no signal until the last fix': { isOffline: (fixIndex) => fixIndex < fixes.length - 1 },
  'with the services recreated at random fixes': { restartIndexes: fc.sample(fc.nat(fixes.length - 1), 40) },
};
const CASES = [50, 150, 500].flatMap((alertRadiusM) =>
  Object.keys(CONDITIONS).map((condition) => [alertRadiusM, condition]),
);

describe.each(CASES)('the sample route at a radius of %s m, %s', (alertRadiusM, condition) => {
  const expectedIds = findPassedIdsByBruteForce(markers, fixes, alertRadiusM);
  let result;

  beforeAll(async () => {
    const backend = await createMemoryBackend(markers);
    result = await replayFixes(backend, fixes, { alertRadiusM, ...CONDITIONS[condition] });
  });

  it('lists the markers that brute force finds, each once', () => {
    expect(expectedIds.length).toBeGreaterThan(10);
    expect(listSortedMarkerIds(result.session.passedMarkers)).toEqual(expectedIds);
  });

  it('records one Visit for each of them', () => {
    expect(listSortedMarkerIds(result.visits)).toEqual(expectedIds);
  });

  it('keeps alerts at least 30 s apart', () => {
    expect(result.alertTimes.length).toBeGreaterThan(1);
    expect(getMinIntervalMs(result.alertTimes)).toBeGreaterThanOrEqual(30_000);
  });
});
