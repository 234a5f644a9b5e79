// Repairs and simplifies a territory's outline, and finds a point inside it.
import { area as getAreaM2 } from '@turf/area';
import maxBy from 'lodash/maxBy.js';
import clamp from 'lodash/clamp.js';
import polygonClipping from 'polygon-clipping';
import polylabel from 'polylabel';
import simplify from 'simplify-js';

import { METERS_PER_DEGREE } from '../../../domain/geo.js';
import { COORDINATE_PRECISION } from '../../../domain/nativeLandChunks.js';

// The allowed error grows with a ring's size, so that a small reserve keeps its shape.
const TOLERANCE_RATIO = 0.02;
const MIN_TOLERANCE_M = 10;
const MIN_RING_LENGTH = 4;

const getPartAreaM2 = (coordinates) => getAreaM2({ type: 'Polygon', coordinates });
const roundDegrees = (degrees) => Number(degrees.toFixed(COORDINATE_PRECISION));

function simplifyRing(ring, maxToleranceM) {
  const toleranceM = clamp(
    Math.sqrt(getPartAreaM2([ring])) * TOLERANCE_RATIO,
    MIN_TOLERANCE_M,
    maxToleranceM,
  );
  const points = simplify(
    ring.map(([x, y]) => ({ x, y })),
    toleranceM / METERS_PER_DEGREE,
    true,
  );
  return points.length < MIN_RING_LENGTH ? ring : points.map(({ x, y }) => [x, y]);
}

/**
 * Joins Polygons and MultiPolygons into one MultiPolygon, or null when they have no area. The union also
 * resolves self-intersections and overlapping parts.
 */
export function buildOutline(geometries, maxToleranceM) {
  const parts = geometries
    .filter(Boolean)
    .flatMap(({ type, coordinates }) => (type === 'Polygon' ? [coordinates] : coordinates))
    .filter(([outerRing]) => outerRing?.length >= MIN_RING_LENGTH)
    .map((part) =>
      part.map((ring) => simplifyRing(ring, maxToleranceM).map((point) => point.map(roundDegrees))),
    );
  const coordinates = polygonClipping
    .union(parts)
    .map((part) => part.map((ring) => ring.map((point) => point.map(roundDegrees))));
  return coordinates.length > 0 ? { type: 'MultiPolygon', coordinates } : null;
}

/** The point deepest inside the largest part. A centroid can lie outside a concave outline. */
export function findLabelPosition(polygon) {
  const largestPart = maxBy(polygon.coordinates, getPartAreaM2);
  const precisionDegrees = (Math.sqrt(getPartAreaM2(largestPart)) * TOLERANCE_RATIO) / METERS_PER_DEGREE;
  const [lng, lat] = polylabel(largestPart, precisionDegrees);
  return { lat, lng };
}
