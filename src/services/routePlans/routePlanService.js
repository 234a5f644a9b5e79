// Creates route plans from a GPX file or from stops, and finds the markers along them.
import { AppError } from '../../../domain/errors.js';
import { formatDistance, formatMegabytes } from '../../../domain/format.js';
import { createGpxReader } from '../../../domain/gpx.js';
import { MAX_TITLE_LENGTH } from '../../../domain/marker.js';
import {
  DEFAULT_CORRIDOR_M,
  MAX_GPX_BYTES,
  MAX_ROUTE_DISTANCE_M,
} from '../../../domain/routePlans/limits.js';
import { splitIntoSections } from '../../../domain/routePlans/sections.js';
import { encodeSegment } from '../../../domain/routeSegments.js';
import { createTimeSlicer } from '../timeSlicer.js';
import { searchRoute } from './routeSearch.js';

const GPX_CHUNK_LENGTH = 4096;

async function readGpx(text, onProgress) {
  const reader = createGpxReader();
  const yieldIfDue = createTimeSlicer();
  for (let offset = 0; offset < text.length; offset += GPX_CHUNK_LENGTH) {
    reader.write(text.slice(offset, offset + GPX_CHUNK_LENGTH));
    onProgress?.(offset / text.length);
    await yieldIfDue();
  }
  return reader.close();
}

export function createRoutePlanService({ documentPicker, createId, settings, history, markers }) {
  function assertRouteDistance(distanceM) {
    if (distanceM <= MAX_ROUTE_DISTANCE_M) return;
    const limitText = formatDistance(MAX_ROUTE_DISTANCE_M, settings.store.getState().units);
    throw new AppError(
      'invalid-argument',
      `Route must be at most ${MAX_ROUTE_DISTANCE_M} m, received over ${distanceM}`,
      {
        userMessage: `This route is longer than ${limitText}. Plan it in parts.`,
      },
    );
  }

  async function createPlan({ name, sourceType, stops, segments }) {
    const yieldIfDue = createTimeSlicer();
    const routeSegments = [];
    let distanceM = 0;
    for (const positions of segments) {
      for (const section of splitIntoSections(positions)) {
        routeSegments.push(encodeSegment(section.positions));
        distanceM += section.distanceM;
        assertRouteDistance(distanceM);
        await yieldIfDue();
      }
    }
    if (distanceM === 0) {
      throw new AppError('invalid-argument', 'Route must be longer than 0 m', {
        userMessage: 'This route never leaves its starting point.',
      });
    }
    const plan = {
      id: createId(),
      name: name.slice(0, MAX_TITLE_LENGTH),
      createdAt: Date.now(),
      sourceType,
      corridorM: DEFAULT_CORRIDOR_M,
      distanceM: Math.round(distanceM),
      stops,
      routeSegments,
    };
    await history.saveRoutePlan(plan);
    return plan;
  }

  /** Resolves to the saved plan, or null when the user picks no file. */
  async function importGpxPlan({ onProgress } = {}) {
    const file = await documentPicker.pickTextFile({ maxBytes: MAX_GPX_BYTES });
    if (!file) return null;
    if (file.byteCount > MAX_GPX_BYTES) {
      throw new AppError(
        'invalid-argument',
        `GPX must be at most ${MAX_GPX_BYTES} bytes, received ${file.byteCount}`,
        {
          userMessage: `This file is over the ${formatMegabytes(MAX_GPX_BYTES)} limit. Export the route with fewer points.`,
        },
      );
    }
    const { name, segments } = await readGpx(file.text, onProgress);
    return createPlan({
      name: name ?? file.name.replace(/\.gpx$/i, ''),
      sourceType: 'gpx',
      stops: [],
      segments,
    });
  }

  /** @param stops `[{ name, lat, lng }]` */
  function createStopsPlan(stops) {
    const [firstName, lastName] = [stops[0].name, stops.at(-1).name];
    const name = firstName === lastName ? `${firstName} loop` : `${firstName} to ${lastName}`;
    return createPlan({ name, sourceType: 'stops', stops, segments: [stops] });
  }

  async function setPlanCorridor(planId, corridorM) {
    await history.saveRoutePlan({ ...(await history.readRoutePlan(planId)), corridorM });
  }

  return {
    importGpxPlan,
    createStopsPlan,
    setPlanCorridor,
    findPlanMarkers: (plan, options) => searchRoute({ markers, plan, ...options }),
  };
}
