// Divides a route into sections small enough to decode and search in one short step.
import { getDistanceM } from '../geo.js';
import { interpolatePosition } from '../segment.js';

const MAX_SECTION_POSITION_COUNT = 256;
const MAX_SECTION_DISTANCE_M = 20_000;
// The planar projection of segment.js is exact enough up to this length.
const MAX_STEP_DISTANCE_M = 5000;

/** Yields `{ positions, distanceM }`. Each section begins at the position where the previous one ends. */
export function* splitIntoSections(positions) {
  let section = { positions: [positions[0]], distanceM: 0 };
  for (let index = 1; index < positions.length; index += 1) {
    const legDistanceM = getDistanceM(positions[index - 1], positions[index]);
    const stepCount = Math.ceil(legDistanceM / MAX_STEP_DISTANCE_M);
    for (let step = 1; step <= stepCount; step += 1) {
      const position = interpolatePosition(positions[index - 1], positions[index], step / stepCount);
      section.positions.push(position);
      section.distanceM += legDistanceM / stepCount;
      if (
        section.positions.length === MAX_SECTION_POSITION_COUNT ||
        section.distanceM >= MAX_SECTION_DISTANCE_M
      ) {
        yield section;
        section = { positions: [position], distanceM: 0 };
      }
    }
  }
  if (section.positions.length > 1) yield section;
}
