// Replays fixes through Travel Mode's background path, and finds the expected passes by brute force.
// The tests run this on the sample route, and the benchmarks on recorded tracks over the whole collection.
import {
  EARTH_RADIUS_M,
  getBearingDegrees,
  getDistanceM,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '../../domain/geo.js';
import { createMarkerServices } from './markerServices.js';
import { createMemoryAdapters } from './memoryAdapters.js';
import { addTravelServices, createTravelAdapters } from './travelServices.js';

/**
 * `Date.now()` returns the time of the current fix until the replay ends.
 *
 * @param options.isOffline Whether the network is cut at a fix index.
 * @param options.restartIndexes The fix indexes before which the services are recreated from storage.
 * @param options.onFix Called after each fix.
 */
export function replayFixes(backend, fixes, options) {
  const getRealTime = Date.now;
  return runTrip(backend, fixes, options).finally(() => {
    Date.now = getRealTime;
  });
}

function setTime(timestampMs) {
  Date.now = () => timestampMs;
}

async function runTrip(
  backend,
  fixes,
  { alertRadiusM, isOffline = () => false, restartIndexes = [], onFix },
) {
  const adapters = { ...createMemoryAdapters(), ...createTravelAdapters() };
  const launchServices = async () =>
    addTravelServices(await createMarkerServices(backend, { adapters, isPro: true }));
  setTime(fixes[0].timestampMs);
  let services = await launchServices();
  await services.settings.updateSettings({ alertRadiusM });
  await services.travel.startTrip();
  adapters.appState.setForeground(false);

  for (const [fixIndex, fix] of fixes.entries()) {
    setTime(fix.timestampMs);
    adapters.network.setOnline(!isOffline(fixIndex));
    backend.setFault(isOffline(fixIndex) ? 'unreachable' : null);
    if (restartIndexes.includes(fixIndex)) services = await launchServices();
    await services.travel.processBackgroundFixes([fix]);
    onFix?.();
  }
  backend.setFault(null);
  return {
    session: await services.travel.endTrip(),
    visits: services.history.store.getState().visits,
    alertTimes: [...adapters.notifications.deliveryTimes.values()].sort((first, second) => first - second),
  };
}

export function getMinIntervalMs(times) {
  return Math.min(...times.slice(1).map((time, index) => time - times[index]));
}

export function listSortedMarkerIds(passes) {
  return passes.map(({ marker }) => marker.id).sort();
}

/** The spherical cross-track formula, which shares no code with domain/segment.js. */
function getCrossTrackDistanceM(position, from, to) {
  const distanceM = getDistanceM(from, position);
  const angle = (getBearingDegrees(from, position) - getBearingDegrees(from, to)) * RADIANS_PER_DEGREE;
  const alongM = distanceM * Math.cos(angle);
  if (alongM <= 0 || alongM >= getDistanceM(from, to)) return Math.min(distanceM, getDistanceM(to, position));
  return Math.abs(Math.asin(Math.sin(distanceM / EARTH_RADIUS_M) * Math.sin(angle))) * EARTH_RADIUS_M;
}

/** The sorted ids of the markers that `fixes`, which are at most 100 m apart, must pass. */
export function findPassedIdsByBruteForce(markers, fixes, alertRadiusM) {
  const maxLatDelta = (alertRadiusM + 101) / METERS_PER_DEGREE;
  const isPassedAt = (marker, fix, index) =>
    Math.abs(marker.lat - fix.lat) <= maxLatDelta &&
    getCrossTrackDistanceM(marker, fixes[index - 1] ?? fix, fix) <= alertRadiusM;
  return markers
    .filter((marker) => marker.status === 'active' && !marker.nativeLandId)
    .filter((marker) => fixes.some((fix, index) => isPassedAt(marker, fix, index)))
    .map(({ id }) => id)
    .sort();
}
