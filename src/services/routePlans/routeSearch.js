// Finds the markers along a route plan, one section at a time.
import chunk from 'lodash/chunk.js';

import { sampleEvenly } from '../../../domain/collections.js';
import { getEnclosingBounds } from '../../../domain/geo.js';
import { findClosestApproach, measureSection } from '../../../domain/routePlans/corridor.js';
import { decodeSegment } from '../../../domain/routeSegments.js';
import { createTimeSlicer } from '../timeSlicer.js';

// The map draws about this many positions of a route, however many it has.
const OUTLINE_POSITION_COUNT = 3000;
const MARKER_BATCH_SIZE = 100;

function appendToOutlines(outlines, positions) {
  const lastPosition = outlines.at(-1)?.at(-1);
  const isContinuation = lastPosition?.lat === positions[0].lat && lastPosition.lng === positions[0].lng;
  if (isContinuation) outlines.at(-1).push(...positions.slice(1));
  else outlines.push(positions);
}

/**
 * Resolves to `routeMarkers` (`[{ marker, alongM, offsetM }]` in driving order), their `regionNames`, the
 * `outlines` to draw, and `isComplete`, which is false when some tiles could not be read.
 */
export async function searchRoute({ markers, plan: { routeSegments, corridorM }, signal, onProgress }) {
  const yieldIfDue = createTimeSlicer();
  const routeMarkersById = new Map();
  const outlines = [];
  let startDistanceM = 0;
  let isComplete = true;

  for (const [index, encodedSegment] of routeSegments.entries()) {
    if (signal?.aborted) throw new Error('Route search was cancelled');
    const section = measureSection(decodeSegment(encodedSegment), startDistanceM);
    const candidates = await markers.getMarkersInBounds(getEnclosingBounds(section.positions, corridorM));
    for (const batch of chunk(candidates.markers, MARKER_BATCH_SIZE)) {
      await yieldIfDue();
      for (const marker of batch) {
        const approach = findClosestApproach(
          section,
          marker,
          routeMarkersById.get(marker.id)?.offsetM ?? corridorM,
        );
        if (approach) routeMarkersById.set(marker.id, { marker, ...approach });
      }
    }
    appendToOutlines(
      outlines,
      sampleEvenly(section.positions, OUTLINE_POSITION_COUNT / routeSegments.length),
    );
    startDistanceM = section.distancesM.at(-1);
    isComplete &&= candidates.isComplete;
    onProgress?.((index + 1) / routeSegments.length);
    await yieldIfDue();
  }
  const routeMarkers = [...routeMarkersById.values()].sort((first, second) => first.alongM - second.alongM);
  const regionNames = [...new Set(routeMarkers.map(({ marker }) => marker.region))];
  return { routeMarkers, regionNames, outlines, isComplete };
}
