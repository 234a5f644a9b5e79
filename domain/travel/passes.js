// Turns detected markers into a TravelSession's passes, and decides which of them deserve an alert.
import { hasNarrativeText } from '../marker.js';
import { findPassedMarkers } from '../passDetection.js';

/** Returns `[{ marker, passedAt }]`. */
export function findStepPasses({ markers, previousFix, fix, alertRadiusM }) {
  const passedMarkers = findPassedMarkers({ markers, previousFix, fix, alertRadiusM });
  return passedMarkers.map((marker) => ({ marker, passedAt: fix.timestampMs }));
}

/** Returns `[{ marker, passedAt }]`, with one entry for each fix that passes a marker. */
export function findRangePasses({ markers, range, alertRadiusM }) {
  return range.flatMap((fix, index) =>
    findStepPasses({ markers, previousFix: range[index - 1], fix, alertRadiusM }),
  );
}

/** Keeps the first pass of each marker that the session does not list yet, and sets its `isNew`. */
export function selectFirstPasses(session, passes, hasVisited) {
  const listedIds = new Set(session.passedMarkers.map(({ marker }) => marker.id));
  const firstPasses = [];
  for (const { marker, passedAt } of passes) {
    if (listedIds.has(marker.id)) continue;
    listedIds.add(marker.id);
    firstPasses.push({ marker, passedAt, isNew: !hasVisited(marker.id) });
  }
  return firstPasses;
}

export function isAlertEnabled(marker, { isNarrativeOnlyEnabled }) {
  return !isNarrativeOnlyEnabled || hasNarrativeText(marker);
}

export function listUnplayedMarkers({ passedMarkers, unplayedMarkerIds }) {
  const unplayedIds = new Set(unplayedMarkerIds);
  return passedMarkers.map(({ marker }) => marker).filter(({ id }) => unplayedIds.has(id));
}
