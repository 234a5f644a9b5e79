// Builds valid markers for tests.
import { randomUUID } from 'node:crypto';

import { toMarkerSummary } from '../../domain/marker.js';

const CREATED_AT = Date.UTC(2026, 0, 1);

export function buildMarker(overrides = {}) {
  return {
    id: randomUUID(),
    title: 'Old Stage Crossing',
    category: 'historical_marker',
    text: 'Coaches forded the creek here. A bridge replaced the crossing.',
    textType: 'inscription',
    lat: 30.2747,
    lng: -97.7404,
    status: 'active',
    photoUrls: [],
    photoCredits: [],
    source: 'Test source',
    sourceUrl: null,
    region: 'Texas',
    locality: 'Austin',
    isPrivateProperty: false,
    nativeLandId: null,
    createdBy: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildMarkerSummary(overrides) {
  return toMarkerSummary(buildMarker(overrides));
}
