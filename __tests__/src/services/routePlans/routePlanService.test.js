import { mockControls as picker } from 'expo-document-picker';
import fc from 'fast-check';

import { wrapDegrees } from '../../../../domain/geo.js';
import { CORRIDOR_OPTIONS_M, MAX_GPX_BYTES } from '../../../../domain/routePlans/limits.js';
import { decodeSegment } from '../../../../domain/routeSegments.js';
import { getSegmentProjection } from '../../../../domain/segment.js';
import { createDocumentPicker } from '../../../../src/adapters/documentPicker.js';
import { createRoutePlanService } from '../../../../src/services/routePlans/routePlanService.js';
import { createSettingsService } from '../../../../src/services/settings/settingsService.js';
import { buildMarker } from '../../../support/markerFactories.js';
import { createMarkerServices } from '../../../support/markerServices.js';
import { createMemoryBackend } from '../../../support/memoryBackend.js';

const STOPS = [
  { name: 'East', lat: 0, lng: 1 },
  { name: 'West', lat: 0, lng: 0 },
];
const buildSegmentXml = (...lngs) =>
  `<trkseg>${lngs.map((lng) => `<trkpt lat="0" lon="${lng}"/>`).join('')}</trkseg>`;
const getTitles = ({ routeMarkers }) => routeMarkers.map(({ marker }) => marker.title);

async function createPlanServices(markers = []) {
  const services = await createMarkerServices(await createMemoryBackend(markers));
  const routePlans = createRoutePlanService({
    ...services,
    documentPicker: createDocumentPicker(),
    settings: createSettingsService(services),
    history: { saveRoutePlan: async () => {} },
  });
  return { ...services, routePlans };
}

function isInCorridor(marker, { routeSegments, corridorM }) {
  return routeSegments
    .map(decodeSegment)
    .some((positions) =>
      positions
        .slice(1)
        .some(
          (position, index) =>
            getSegmentProjection(marker, positions[index], position).distanceM <= corridorM,
        ),
    );
}

test.each([
  ['in Texas', { lat: 30, lng: -98 }],
  ['across the antimeridian', { lat: 52, lng: 180 }],
])('finds the same markers as brute force %s', async (_description, center) => {
  const offset = fc.integer({ min: -30_000, max: 30_000 }).map((value) => value / 100_000);
  const position = fc
    .tuple(offset, offset)
    .map(([lat, lng]) => ({ lat: center.lat + lat, lng: wrapDegrees(center.lng + lng) }));
  const stopLists = fc.uniqueArray(position, { minLength: 2, maxLength: 5, selector: ({ lat }) => lat });
  const markerLists = fc.array(position.map(buildMarker), { minLength: 60, maxLength: 60 });
  await fc.assert(
    fc.asyncProperty(
      stopLists,
      markerLists,
      fc.constantFrom(...CORRIDOR_OPTIONS_M),
      async (stops, markers, corridorM) => {
        const { routePlans } = await createPlanServices(markers);
        const plan = { ...(await routePlans.createStopsPlan(stops)), corridorM };
        const { routeMarkers } = await routePlans.findPlanMarkers(plan);
        const expectedIds = markers.filter((marker) => isInCorridor(marker, plan)).map(({ id }) => id);
        expect(routeMarkers.map(({ marker }) => marker.id).sort()).toEqual(expectedIds.sort());
      },
    ),
    { numRuns: 20 },
  );
});

test('lists markers in driving order', async () => {
  const { routePlans } = await createPlanServices([
    buildMarker({ title: 'Second', lat: 0, lng: 0.2 }),
    buildMarker({ title: 'First', lat: 0, lng: 0.21 }),
  ]);
  const result = await routePlans.findPlanMarkers(await routePlans.createStopsPlan(STOPS));
  expect(getTitles(result)).toEqual(['First', 'Second']);
});

test('gives a marker’s distance along and off the route', async () => {
  const { routePlans } = await createPlanServices([buildMarker({ lat: 0.01, lng: 0.5 })]);
  const { routeMarkers } = await routePlans.findPlanMarkers(await routePlans.createStopsPlan(STOPS));
  expect(routeMarkers[0]).toMatchObject({
    alongM: expect.closeTo(55_597, -1),
    offsetM: expect.closeTo(1112, -1),
  });
});

test('does not search the gap between two segments', async () => {
  const { routePlans } = await createPlanServices([
    buildMarker({ title: 'In the gap', lat: 0, lng: 0.5 }),
    buildMarker({ title: 'On the route', lat: 0, lng: 0.95 }),
  ]);
  picker.setPickedFile({
    name: 'ferry.gpx',
    text: `<gpx><trk>${buildSegmentXml(0, 0.1)}${buildSegmentXml(0.9, 1)}</trk></gpx>`,
  });
  expect(getTitles(await routePlans.findPlanMarkers(await routePlans.importGpxPlan()))).toEqual([
    'On the route',
  ]);
});

test('marks the result incomplete when tiles cannot be read', async () => {
  const { routePlans, network } = await createPlanServices([buildMarker({ lat: 0, lng: 0.5 })]);
  network.setOnline(false);
  const { isComplete } = await routePlans.findPlanMarkers(await routePlans.createStopsPlan(STOPS));
  expect(isComplete).toBe(false);
});

test('names an unnamed route after its file', async () => {
  const { routePlans } = await createPlanServices();
  picker.setPickedFile({ name: 'Coast road.GPX', text: `<gpx><trk>${buildSegmentXml(0, 0.1)}</trk></gpx>` });
  expect((await routePlans.importGpxPlan()).name).toBe('Coast road');
});

test('creates no plan when the picker is cancelled', async () => {
  const { routePlans } = await createPlanServices();
  expect(await routePlans.importGpxPlan()).toBeNull();
});

test('refuses a file over the size limit and states the limit', async () => {
  const { routePlans } = await createPlanServices();
  picker.setPickedFile({ name: 'large.gpx', text: ' '.repeat(MAX_GPX_BYTES + 1) });
  await expect(routePlans.importGpxPlan()).rejects.toMatchObject({
    userMessage: expect.stringContaining('20 MB'),
  });
});

test('refuses a route over the distance limit', async () => {
  const { routePlans } = await createPlanServices();
  picker.setPickedFile({ name: 'long.gpx', text: `<gpx><trk>${buildSegmentXml(0, 100, 0)}</trk></gpx>` });
  await expect(routePlans.importGpxPlan()).rejects.toMatchObject({
    userMessage: expect.stringContaining('longer than'),
  });
});

test('refuses stops that are all at one position', async () => {
  const { routePlans } = await createPlanServices();
  await expect(routePlans.createStopsPlan([STOPS[0], STOPS[0]])).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});
