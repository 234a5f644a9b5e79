import fc from 'fast-check';
import sumBy from 'lodash/sumBy.js';

import {
  getBoundsAround,
  getDistanceM,
  getLngSpanDegrees,
  isInBounds,
  wrapDegrees,
} from '../../../../domain/geo.js';
import { matchesFilter } from '../../../../domain/marker.js';
import { getMercatorY, MIN_CLUSTER_SPACING } from '../../../../domain/tiles/clusters.js';
import { MAX_PIN_COUNT } from '../../../../domain/tiles/viewport.js';
import { filterArbitrary, positionArbitrary } from '../../../support/markerArbitraries.js';
import { buildMarker } from '../../../support/markerFactories.js';
import { createMarkerServices } from '../../../support/markerServices.js';
import { createMemoryBackend } from '../../../support/memoryBackend.js';
import {
  AUSTIN,
  buildSeededMarkers,
  clusteredPositionArbitrary,
  listIds,
  sortByDistance,
} from '../../../support/tileFactories.js';

const WORLD = { north: 90, south: -90, east: 180, west: -180 };
const collection = buildSeededMarkers(3000);
const radiusArbitrary = fc.constantFrom(50, 1000, 20_000, 200_000, 3_000_000);
const boundsArbitrary = fc
  .tuple(clusteredPositionArbitrary, radiusArbitrary)
  .map((area) => getBoundsAround(...area));
const filterCollection = (filter) => collection.filter((marker) => matchesFilter(marker, filter));

describe.each(['online', 'in airplane mode with every region downloaded'])('%s', (mode) => {
  let markers;

  beforeAll(async () => {
    const services = await createMarkerServices(await createMemoryBackend(collection), { isPro: true });
    if (mode !== 'online') {
      await services.regions.downloadRegions(['Texas', 'Oklahoma']);
      services.network.setOnline(false);
    }
    ({ markers } = services);
  });

  test('the nearest 20 equal brute force', async () => {
    const originArbitrary = fc.oneof(clusteredPositionArbitrary, positionArbitrary);
    await fc.assert(
      fc.asyncProperty(originArbitrary, filterArbitrary, async (origin, filter) => {
        const result = await markers.getNearestMarkers({ origin, count: 20, filter });

        expect(listIds(result.markers)).toEqual(
          listIds(sortByDistance(filterCollection(filter), origin).slice(0, 20)),
        );
      }),
    );
  });

  test('the markers within a radius equal brute force', async () => {
    await fc.assert(
      fc.asyncProperty(clusteredPositionArbitrary, radiusArbitrary, async (origin, radiusM) => {
        const isExpected = (marker) => marker.status === 'active' && getDistanceM(origin, marker) <= radiusM;

        const result = await markers.getMarkersWithin({ origin, radiusM });

        expect(listIds(result.markers).sort()).toEqual(listIds(collection.filter(isExpected)).sort());
      }),
    );
  });

  test('a viewport with few markers has a pin for each', async () => {
    await fc.assert(
      fc.asyncProperty(boundsArbitrary, filterArbitrary, async (bounds, filter) => {
        const expected = filterCollection(filter).filter((marker) => isInBounds(marker, bounds));
        fc.pre(expected.length <= MAX_PIN_COUNT);

        const result = await markers.getViewportPins({ bounds, filter });

        expect(listIds([...result.markers, ...result.clusters]).sort()).toEqual(listIds(expected).sort());
      }),
    );
  });

  test('the pins of the whole world add up to the markers that match the filter', async () => {
    await fc.assert(
      fc.asyncProperty(filterArbitrary, async (filter) => {
        const result = await markers.getViewportPins({ bounds: WORLD, filter });

        expect(sumBy(result.clusters, 'count') + result.markers.length).toBe(filterCollection(filter).length);
      }),
    );
  });

  test('no pin overlaps a cluster', async () => {
    const getMapDistance = (first, second) =>
      Math.hypot(wrapDegrees(first.lng - second.lng), getMercatorY(first.lat) - getMercatorY(second.lat));
    await fc.assert(
      fc.asyncProperty(boundsArbitrary, async (bounds) => {
        const result = await markers.getViewportPins({ bounds });
        fc.pre(result.clusters.length > 0);

        const pins = [...result.clusters, ...result.markers];
        const distances = pins.flatMap((pin, index) =>
          pins.slice(0, index).map((other) => getMapDistance(pin, other)),
        );
        expect(Math.min(...distances)).toBeGreaterThanOrEqual(
          getLngSpanDegrees(bounds) * MIN_CLUSTER_SPACING,
        );
      }),
    );
  });
});

test('a territory marker is not among the nearest', async () => {
  const territory = buildMarker({ category: 'native_land', nativeLandId: 'tonkawa' });
  const { markers } = await createMarkerServices(await createMemoryBackend([territory]));

  expect(await markers.getNearestMarkers({ origin: AUSTIN, count: 20 })).toEqual({
    markers: [],
    isOffline: false,
  });
});

test('the nearest markers skip excluded ids', async () => {
  const [visited, unvisited] = [buildMarker(), buildMarker({ lat: 31 })];
  const { markers } = await createMarkerServices(await createMemoryBackend([visited, unvisited]));
  const filter = { categories: [], includeInactive: false, excludedIds: new Set([visited.id]) };

  const result = await markers.getNearestMarkers({ origin: AUSTIN, count: 1, filter });

  expect(listIds(result.markers)).toEqual([unvisited.id]);
});

test('the bounds of a cluster of 400 markers at one position list them all', async () => {
  const backend = await createMemoryBackend(Array.from({ length: 400 }, () => buildMarker()));
  const { markers } = await createMarkerServices(backend);
  const { clusters } = await markers.getViewportPins({ bounds: getBoundsAround(AUSTIN, 100) });

  const result = await markers.getMarkersInBounds(clusters[0].bounds);

  expect(result.markers).toHaveLength(400);
});

test('region totals count only the markers that can be visited', async () => {
  const backend = await createMemoryBackend([
    buildMarker({ category: 'hot_spring' }),
    buildMarker({ status: 'removed' }),
    buildMarker({ category: 'native_land', nativeLandId: 'tonkawa' }),
  ]);
  const { markers } = await createMarkerServices(backend);

  expect(await markers.getRegionTotals()).toMatchObject({
    Texas: { markerCount: 1, countsByCategory: { hot_spring: 1 } },
  });
});
