// The inputs of the search and catalog callables.
import { z } from 'zod';

import { CATALOG_SORTS } from '../../../domain/catalog.js';
import { CATEGORIES, DEFAULT_FILTER, MAX_TITLE_LENGTH } from '../../../domain/marker.js';
import { categorySchema, idSchema, positionSchema } from '../../../domain/schemas.js';

const MAX_QUERY_LENGTH = 1000;
const MAX_EXCLUDED_ID_COUNT = 50_000;
/** Fits MAX_EXCLUDED_ID_COUNT ids of 39 bytes. */
export const MAX_REQUEST_BYTES = 2_000_000;

// The callable protocol sends an undefined value as null.
const filterSchema = z
  .object({
    categories: z.array(categorySchema).max(CATEGORIES.length),
    includeInactive: z.boolean(),
    excludedIds: z
      .array(idSchema)
      .max(MAX_EXCLUDED_ID_COUNT)
      .transform((ids) => new Set(ids))
      .nullish(),
  })
  .nullish()
  .transform((filter) => filter ?? DEFAULT_FILTER);

export const searchRequestSchema = z.object({
  query: z.string().max(MAX_QUERY_LENGTH),
  origin: positionSchema,
  filter: filterSchema,
});

export const catalogRequestSchema = z
  .object({
    sort: z.enum(CATALOG_SORTS),
    origin: positionSchema.nullish(),
    filter: filterSchema,
    cursor: positionSchema
      .extend({ id: idSchema, title: z.string().max(MAX_TITLE_LENGTH), createdAt: z.number() })
      .nullish(),
  })
  .refine(({ sort, origin }) => sort !== 'distance' || origin, {
    path: ['origin'],
    error: 'required when sort is distance',
  });
