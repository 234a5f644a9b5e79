// Merges weighted points into clusters that do not overlap on a phone's map.
import { getEnclosingBounds, getLngSpanDegrees, RADIANS_PER_DEGREE, wrapDegrees } from '../geo.js';
import { listCorners } from './bounds.js';

/** Clusters are at least this fraction of the map's width apart: 53 points on a 320-point screen. */
export const MIN_CLUSTER_SPACING = 1 / 6;
const MAX_MERCATOR_LAT = 85;

/** The map's vertical coordinate, in the unit of a degree of longitude. */
export function getMercatorY(lat) {
  const radians = Math.min(MAX_MERCATOR_LAT, Math.max(-MAX_MERCATOR_LAT, lat)) * RADIANS_PER_DEGREE;
  return Math.log(Math.tan(Math.PI / 4 + radians / 2)) / RADIANS_PER_DEGREE;
}

function addToCell(cell, point) {
  const count = point.count ?? 1;
  const { bounds } = cell;
  cell.count += count;
  cell.lat += ((point.lat - cell.lat) * count) / cell.count;
  cell.lng += ((point.lng - cell.lng) * count) / cell.count;
  bounds.north = Math.max(bounds.north, point.bounds?.north ?? point.lat);
  bounds.south = Math.min(bounds.south, point.bounds?.south ?? point.lat);
  bounds.east = Math.max(bounds.east, point.bounds?.east ?? point.lng);
  bounds.west = Math.min(bounds.west, point.bounds?.west ?? point.lng);
}

/** The grid is fixed to the world and not to the viewport, so clusters stay in position during a pan. */
function groupIntoCells(points, spacingDegrees) {
  const level = Math.ceil(Math.log2(360 / spacingDegrees));
  const columnCount = 2 ** level;
  const cellDegrees = 360 / columnCount;
  const cells = new Map();
  for (const point of points) {
    const { lat, lng } = point;
    const id = `${level}/${Math.floor(lng / cellDegrees)}/${Math.floor(getMercatorY(lat) / cellDegrees)}`;
    if (!cells.has(id)) {
      const bounds = { north: lat, south: lat, east: lng, west: lng };
      cells.set(id, { id, lat, lng, count: 0, bounds, firstPoint: point });
    }
    addToCell(cells.get(id), point);
  }
  return [...cells.values()];
}

/**
 * @param points Markers, and groups of markers as `{ lat, lng, count, bounds }`.
 * @returns `clusters` as `{ id, lat, lng, count, bounds }`, and the `markers` that stand alone.
 */
export function clusterPoints(points, viewportBounds) {
  const spacingDegrees = getLngSpanDegrees(viewportBounds) * MIN_CLUSTER_SPACING;
  const cells = groupIntoCells(points, spacingDegrees).sort((first, second) => second.count - first.count);
  const groups = [];
  for (const cell of cells) {
    const y = getMercatorY(cell.lat);
    const group = groups.find(
      (other) => Math.hypot(wrapDegrees(other.cell.lng - cell.lng), other.y - y) < spacingDegrees,
    );
    if (group) {
      group.cell.count += cell.count;
      group.cell.bounds = getEnclosingBounds([group.cell.bounds, cell.bounds].flatMap(listCorners));
    } else {
      groups.push({ cell, y });
    }
  }
  const pins = { markers: [], clusters: [] };
  for (const { firstPoint, ...cluster } of groups.map(({ cell }) => cell)) {
    if (cluster.count === 1 && !firstPoint.bounds) pins.markers.push(firstPoint);
    else pins.clusters.push(cluster);
  }
  return pins;
}
