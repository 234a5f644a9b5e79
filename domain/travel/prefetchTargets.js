// Chooses what a trip downloads while it has signal: an area of tiles, and the texts it is likely to need.
import { isPassableMarker } from '../passDetection.js';
import { createRanking } from '../ranking.js';
import { decodeSegment } from '../routeSegments.js';
import { resamplePositions } from '../segment.js';
import { getPositionAhead, getRelativePosition } from './motion.js';

/** The area is renewed after this distance, and reaches 50 km around and 90 km ahead until then. */
export const PREFETCH_INTERVAL_M = 2000;
const AREA_LEAD_M = 20_000;
const AREA_RADIUS_M = 50_000 + AREA_LEAD_M + PREFETCH_INTERVAL_M;

export const TEXT_RADIUS_M = 50_000;
/** A heading over this distance follows the road's direction and not its bends. */
export const HEADING_BASELINE_M = 4000;
const TEXT_COUNT = 50;
const HEADING_SPREAD_DEGREES = 20;

const PLAN_FIX_SPACING_M = 250;

export function getPrefetchArea(position, motion) {
  return { origin: motion ? getPositionAhead(motion, AREA_LEAD_M) : position, radiusM: AREA_RADIUS_M };
}

/** The inverse of the chance of a pass, which falls with distance and with the angle from the heading. */
function getPassCost(marker, position, motion) {
  const { distanceM, angleDegrees } = getRelativePosition(motion ?? { position, headingDegrees: 0 }, marker);
  return motion ? distanceM * Math.exp(Math.abs(angleDegrees) / HEADING_SPREAD_DEGREES) : distanceM;
}

/** Each text is one billed read, so only the most likely markers are selected, best first. */
export function selectLikelyMarkers({ markers, position, motion }) {
  const ranking = createRanking(TEXT_COUNT);
  for (const marker of markers.filter(isPassableMarker)) {
    ranking.addMarker(marker, getPassCost(marker, position, motion));
  }
  return ranking.getMarkers();
}

/** The fixes that driving one segment of a RoutePlan would produce. */
export function buildPlannedRange(encodedSegment) {
  const positions = decodeSegment(encodedSegment);
  const samples = [...resamplePositions(positions, PLAN_FIX_SPACING_M), positions.at(-1)];
  return samples.map((position) => ({ ...position, accuracyM: 0 }));
}
