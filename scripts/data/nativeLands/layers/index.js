// Every native land layer. A layer is `{ sourceId, path, maxToleranceM, toFields(properties) }`, and its
// fields are `{ key, type, name, summary?, markerTitle? }`. `maxToleranceM` limits the simplification.
import { canadaLands, canadaTreaties } from './canada.js';
import { censusAreas } from './censusAreas.js';
import { cessions } from './cessions.js';
import { landClaims } from './landClaims.js';
import { languageAreas } from './languageAreas.js';

export const NATIVE_LAND_LAYERS = [
  censusAreas,
  canadaLands,
  canadaTreaties,
  cessions,
  landClaims,
  languageAreas,
];
