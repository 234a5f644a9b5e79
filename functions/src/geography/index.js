// The city callables. Neither stores nor logs the position that it receives.
import { z } from 'zod';

import { MAX_TITLE_LENGTH } from '../../../domain/marker.js';
import { positionSchema } from '../../../domain/schemas.js';
import { defineCallable } from '../defineCallable.js';
import { GEOGRAPHY_RUNTIME_OPTIONS, loadGeography } from './geography.js';

export function createGeographyFunctions({ firestore }) {
  const options = { firestore, access: 'public', runtimeOptions: GEOGRAPHY_RUNTIME_OPTIONS };
  return {
    getNearestCity: defineCallable({
      ...options,
      schema: positionSchema,
      handler: async (position) => (await loadGeography()).findNearestCity(position),
    }),
    searchCities: defineCallable({
      ...options,
      schema: z.object({ query: z.string().max(MAX_TITLE_LENGTH), origin: positionSchema.nullish() }),
      handler: async (input) => (await loadGeography()).searchCities(input),
    }),
  };
}
