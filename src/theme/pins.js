// Names and sizes of the pin images in assets/pins/, which `npm run assets:export` draws.

export const PIN_SIZE = { width: 32, height: 40 };
export const CLUSTER_STEPS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 25, 50, 100, 250, 500, 1000, 2500, 5000, 10_000];

export function getMarkerPinName({ category, status = 'active' }, isVisited) {
  if (status !== 'active') return `${category}_inactive`;
  return isVisited ? `${category}_visited` : category;
}

export function getClusterPinName(markerCount) {
  return `cluster_${CLUSTER_STEPS.findLast((step) => step <= markerCount)}`;
}

/** A cluster is a disc centred on its position; every other pin points at it. */
export function isClusterPinName(pinName) {
  return pinName.startsWith('cluster_');
}
