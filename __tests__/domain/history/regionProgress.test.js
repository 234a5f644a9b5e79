import { buildRegionProgress, getVisitedMarkers } from '../../../domain/history/regionProgress.js';
import { buildMarkerSummary } from '../../support/markerFactories.js';

const REGION_TOTALS = {
  Utah: { markerCount: 1, countsByCategory: { historical_marker: 1 } },
  Texas: { markerCount: 30, countsByCategory: { historical_marker: 20, park_site: 10 } },
  Ohio: { markerCount: 5, countsByCategory: { historical_marker: 5 } },
};
const marker = buildMarkerSummary({ region: 'Texas' });

test('counts a marker once when it was both passed and found', () => {
  expect(getVisitedMarkers({ visits: [{ marker }], manualVisits: [{ marker }] })).toEqual([marker]);
});

test('counts a region’s visits against its totals by category', () => {
  expect(buildRegionProgress([marker], REGION_TOTALS)[0]).toEqual({
    region: 'Texas',
    code: 'TX',
    visitedCount: 1,
    totalCount: 30,
    categories: [
      { category: 'historical_marker', visitedCount: 1, totalCount: 20 },
      { category: 'park_site', visitedCount: 0, totalCount: 10 },
    ],
  });
});

test('lists visited regions first and the others by name', () => {
  expect(buildRegionProgress([marker], REGION_TOTALS).map(({ code }) => code)).toEqual(['TX', 'OH', 'UT']);
});

test('never reports more visited markers than the total', () => {
  const markers = [buildMarkerSummary({ region: 'Utah' }), buildMarkerSummary({ region: 'Utah' })];
  expect(buildRegionProgress(markers, REGION_TOTALS)[0]).toMatchObject({ visitedCount: 2, totalCount: 2 });
});

test('leaves the total unknown without region totals', () => {
  expect(buildRegionProgress([marker])).toMatchObject([{ visitedCount: 1, totalCount: null }]);
});
