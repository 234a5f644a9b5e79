// Validates the fields of one imported row, which arrive as text from CSV and as any type from JSON.
import memoize from 'lodash/memoize.js';
import { stripVTControlCharacters } from 'node:util';
import { z } from 'zod';

import { CATEGORY_LABELS } from '../../domain/labels.js';
import {
  CATEGORIES,
  MAX_PHOTO_COUNT,
  MAX_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_TITLE_LENGTH,
  STATUSES,
  TEXT_TYPES,
} from '../../domain/marker.js';
import { foldTitle } from '../../domain/titles.js';

// Tiles hold 300 localities and photo URLs each, in a document of at most 1 MiB.
const MAX_NAME_LENGTH = 200;
const MAX_URL_LENGTH = 2000;
const MAX_CREDIT_LENGTH = 1000;
const REPLACEMENT_CHARACTER = '\ufffd';
const ENCODING_MESSAGE = 'must be valid in the encoding given with --encoding (try windows-1252)';
const DECIMAL_NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

function cleanText(text) {
  return stripVTControlCharacters(text)
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]{2,}|[^\S\n ]/g, ' ')
    .replace(/[^\P{Cc}\n]/gu, '')
    .trim();
}

/** The key under which spellings of one label are equal: "Park Site" and "park_site". */
export const foldLabel = memoize((label) => foldTitle(String(label).normalize('NFKC')));

function createTextSchema({ minLength = 1, maxLength, isMultiline = false }) {
  const message = `must be text of ${minLength} to ${maxLength} characters`;
  return z
    .union([z.string(), z.number()], message)
    .transform((value) => cleanText(isMultiline ? String(value) : String(value).replace(/\s+/g, ' ')))
    .pipe(z.string().min(minLength, message).max(maxLength, message))
    .refine((text) => !text.includes(REPLACEMENT_CHARACTER), ENCODING_MESSAGE);
}

/** A coordinate has no thousands separator, so a comma is always a decimal comma. */
function parseDegrees(value) {
  if (typeof value !== 'string') return value;
  const text = value.normalize('NFKC').trim().replace('−', '-').replace(',', '.').replace(/°$/, '');
  return DECIMAL_NUMBER.test(text) ? Number(text) : value;
}

function createDegreesSchema(maxDegrees) {
  const message = `must be decimal degrees in -${maxDegrees}..${maxDegrees}`;
  return z.preprocess(parseDegrees, z.number(message).min(-maxDegrees, message).max(maxDegrees, message));
}

/** @param getSynonyms Returns the other spellings of a value. */
function createEnumSchema(values, getSynonyms = () => []) {
  const valuesByLabel = new Map(
    values.flatMap((value) => [value, ...getSynonyms(value)].map((label) => [foldLabel(label), value])),
  );
  return z.preprocess(
    (label) => valuesByLabel.get(foldLabel(label)) ?? label,
    z.literal(values, `must be one of ${values.join(', ')}`),
  );
}

function createListSchema(itemSchema) {
  const message = `must have at most ${MAX_PHOTO_COUNT} items`;
  return z.preprocess((value) => [value].flat(), z.array(itemSchema).max(MAX_PHOTO_COUNT, message));
}

const nameSchema = createTextSchema({ maxLength: MAX_NAME_LENGTH });
const urlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http or https URL' })
  .max(MAX_URL_LENGTH, `must have at most ${MAX_URL_LENGTH} characters`);
const getBooleanSynonyms = (value) => (value ? ['yes', '1'] : ['no', '0']);

export const rowSchema = z.object({
  title: createTextSchema({ minLength: MIN_TITLE_LENGTH, maxLength: MAX_TITLE_LENGTH }),
  lat: createDegreesSchema(90),
  lng: createDegreesSchema(180),
  id: nameSchema.optional(),
  text: createTextSchema({ maxLength: MAX_TEXT_LENGTH, isMultiline: true }).optional(),
  textType: createEnumSchema(TEXT_TYPES).optional(),
  category: createEnumSchema(CATEGORIES, (category) => Object.values(CATEGORY_LABELS[category])).default(
    'historical_marker',
  ),
  status: createEnumSchema(STATUSES).optional(),
  missing: createEnumSchema([true, false], (isMissing) => [
    ...getBooleanSynonyms(isMissing),
    ...(isMissing ? ['Reported Missing', 'Confirmed Missing'] : []),
  ]).default(false),
  region: nameSchema.optional(),
  locality: nameSchema.optional(),
  source: nameSchema.optional(),
  sourceUrl: urlSchema.default(null),
  photoUrls: createListSchema(urlSchema).default([]),
  photoCredits: createListSchema(createTextSchema({ minLength: 0, maxLength: MAX_CREDIT_LENGTH })).default(
    [],
  ),
  isPrivateProperty: createEnumSchema([true, false], getBooleanSynonyms).default(false),
  nativeLandId: z.guid('must be a uuid').default(null),
  // Other programs export a creation date of their own, in any format; only epoch milliseconds are kept.
  createdAt: z.int().min(0).optional().catch(undefined),
  erectedYear: nameSchema.optional(),
  erectedBy: createTextSchema({ maxLength: MAX_CREDIT_LENGTH }).optional(),
});
