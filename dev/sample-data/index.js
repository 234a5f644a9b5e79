// The sample collection, for a clone that has no data directory and for tests and screenshots.
// A language model wrote every text and position from general knowledge.
import { toNativeLand } from '../../domain/nativeLandChunks.js';
import { createStableId } from '../../scripts/data/stableId.js';
import { SAMPLE_LANDS, SAMPLE_SOURCE } from './lands.js';
import { PLACES_ABROAD } from './places/abroad.js';
import { CENTRAL_PLACES } from './places/central.js';
import { DOWNTOWN_AUSTIN_PLACES } from './places/downtownAustin.js';
import { EASTERN_PLACES } from './places/east.js';
import { GREATER_AUSTIN_PLACES } from './places/greaterAustin.js';
import { HILL_COUNTRY_PLACES } from './places/hillCountry.js';
import { TEXAS_PLACES } from './places/texas.js';
import { WESTERN_PLACES } from './places/west.js';

/** Relative to the project directory. */
export const SAMPLE_ROUTE_PATH = 'dev/sample-data/austin-to-fredericksburg.gpx';

// Each marker is one day older than the one before it, so that sorting by newest has one right answer.
const NEWEST_CREATED_AT = Date.UTC(2026, 9, 1);
const DAY_MS = 86_400_000;

const PLACES = [
  ...DOWNTOWN_AUSTIN_PLACES,
  ...GREATER_AUSTIN_PLACES,
  ...HILL_COUNTRY_PLACES,
  ...TEXAS_PLACES,
  ...EASTERN_PLACES,
  ...CENTRAL_PLACES,
  ...WESTERN_PLACES,
  ...PLACES_ABROAD,
];

function toTerritoryPlace({ id, name, summary, location }) {
  return { title: name, category: 'native_land', location, text: summary, nativeLandId: id };
}

function toMarker({ location, ...fields }, index) {
  const createdAt = NEWEST_CREATED_AT - index * DAY_MS;
  return {
    id: createStableId('sample', fields.title),
    textType: 'ai_summary',
    status: 'active',
    photoUrls: [],
    photoCredits: [],
    source: SAMPLE_SOURCE,
    sourceUrl: null,
    isPrivateProperty: false,
    nativeLandId: null,
    createdBy: null,
    createdAt,
    updatedAt: createdAt,
    ...location,
    ...fields,
  };
}

export function buildSampleData() {
  return {
    markers: [...PLACES, ...SAMPLE_LANDS.map(toTerritoryPlace)].map(toMarker),
    nativeLands: SAMPLE_LANDS.map(toNativeLand),
  };
}
