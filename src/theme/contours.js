// Generates the contour lines that decorate a marker with no photo, as SVG paths in a 100 x 100 box.
import { curveBasisClosed, line } from 'd3-shape';

export const THUMBNAIL_VARIANT_COUNT = 4;

const POINTS_PER_RING = 24;
const RADIUS_RANGE = 95;
const buildClosedPath = line().curve(curveBasisClosed).digits(1);

/** A stable non-negative integer for `text`, so that a marker keeps its picture. */
export function getContourSeed(text) {
  return [...text].reduce((seed, character) => (seed * 31 + character.charCodeAt(0)) % 100_003, 7);
}

/** Every fourth ring is stronger, like the index contours of a topographic map. */
export function buildContours(seed, ringCount) {
  const centerX = 25 + (seed % 51);
  const centerY = 28 + (seed % 37);
  return Array.from({ length: ringCount }, (_, ringIndex) => {
    const baseRadius = ((ringIndex + 1) * RADIUS_RANGE) / ringCount;
    const phase = seed + baseRadius / 40;
    const points = Array.from({ length: POINTS_PER_RING }, (_point, pointIndex) => {
      const angle = (pointIndex / POINTS_PER_RING) * 2 * Math.PI;
      const distortion =
        0.14 * Math.sin(2 * angle + phase) +
        0.1 * Math.sin(3 * angle - phase * 1.7) +
        0.06 * Math.sin(5 * angle + seed * 2.3);
      const radius = baseRadius * (1 + distortion);
      return [centerX + radius * Math.cos(angle), centerY + radius * Math.sin(angle)];
    });
    return { path: buildClosedPath(points), opacity: ringIndex % 4 === 3 ? 0.36 : 0.15 };
  });
}
