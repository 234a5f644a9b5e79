// Finds the marker that the driver will reach next, about a minute before they do.
import { isPassableMarker } from '../passDetection.js';
import { getRelativePosition } from './motion.js';

const LEAD_TIME_S = 60;
const LOOKAHEAD_RANGE_M = { min: 600, max: 3000 };
/** The road can bend, so the corridor widens by this much on each side for each metre ahead. */
const CORRIDOR_SLOPE = 0.25;
/** Within this angle of the heading, a slight bend would put the marker on the other side. */
const STRAIGHT_AHEAD_DEGREES = 2;

function getSide(angleDegrees) {
  if (Math.abs(angleDegrees) < STRAIGHT_AHEAD_DEGREES) return 'ahead';
  return angleDegrees < 0 ? 'left' : 'right';
}

/** Returns `{ marker, distanceM, angleDegrees, side: 'left' | 'right' | 'ahead' }`, or null. */
export function findUpcomingMarker({ markers, motion, alertRadiusM }) {
  if (!motion) return null;
  const { min, max } = LOOKAHEAD_RANGE_M;
  const lookaheadM = Math.min(max, Math.max(min, motion.speedMps * LEAD_TIME_S));
  const [upcoming] = markers
    .filter(isPassableMarker)
    .map((marker) => ({ marker, ...getRelativePosition(motion, marker) }))
    .filter(({ distanceM, aheadM }) => aheadM > 0 && distanceM <= lookaheadM)
    .filter(({ aheadM, rightM }) => Math.abs(rightM) <= alertRadiusM + aheadM * CORRIDOR_SLOPE)
    .sort((first, second) => first.distanceM - second.distanceM);
  if (!upcoming) return null;
  const { marker, distanceM, angleDegrees } = upcoming;
  return { marker, distanceM, angleDegrees, side: getSide(angleDegrees) };
}
