// The rules for a submitted marker, declared once for the form and the server. Messages are shown to users.
import { z } from 'zod';

import { formatInteger } from './format.js';
import {
  MAX_PHOTO_COUNT,
  MAX_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_TEXT_LENGTH,
  MIN_TITLE_LENGTH,
} from './marker.js';
import { categorySchema, idSchema, latSchema, lngSchema } from './schemas.js';

export const MAX_SOURCE_NOTE_LENGTH = 500;
const COORDINATE_DECIMAL_COUNT = 6;

export function createTextSchema({ minLength = 0, maxLength }) {
  return z
    .string()
    .trim()
    .min(minLength, `Write at least ${minLength} characters.`)
    .max(maxLength, `Use at most ${formatInteger(maxLength)} characters.`);
}

/** A blank or absent text parses to null. */
export function createOptionalTextSchema(maxLength) {
  return createTextSchema({ maxLength })
    .nullish()
    .transform((text) => text || null);
}

/** The fields that a member submits and a moderator can edit. */
export const markerFieldsSchema = z.object({
  title: createTextSchema({ minLength: MIN_TITLE_LENGTH, maxLength: MAX_TITLE_LENGTH }),
  category: categorySchema,
  text: createTextSchema({ minLength: MIN_TEXT_LENGTH, maxLength: MAX_TEXT_LENGTH }),
  lat: latSchema,
  lng: lngSchema,
});

export const submissionSchema = markerFieldsSchema.extend({
  id: idSchema,
  sourceNote: createOptionalTextSchema(MAX_SOURCE_NOTE_LENGTH),
  photoUrls: z
    .array(z.string())
    .max(MAX_PHOTO_COUNT, `Add at most ${MAX_PHOTO_COUNT} photos.`)
    .refine((urls) => new Set(urls).size === urls.length, 'Add each photo once.'),
});

/** Accepts a decimal comma and a typographic minus, which keyboards and pasted text produce. */
function parseCoordinate(text) {
  const normalizedText = text.trim().replace(',', '.').replace(/^[−–]/, '-');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : NaN;
}

const positionFormSchema = z.object({
  lat: z.string().transform(parseCoordinate).pipe(latSchema),
  lng: z.string().transform(parseCoordinate).pipe(lngSchema),
});

/** A form holds coordinates as typed text; parsing turns them into numbers. */
export const markerFormSchema = markerFieldsSchema.extend(positionFormSchema.shape);
export const submissionFormSchema = markerFormSchema.extend({
  sourceNote: submissionSchema.shape.sourceNote,
});

/** Returns null unless both texts are valid coordinates. */
export function parsePositionText(positionText) {
  return positionFormSchema.safeParse(positionText).data ?? null;
}

export function toPositionText({ lat, lng }) {
  return { lat: lat.toFixed(COORDINATE_DECIMAL_COUNT), lng: lng.toFixed(COORDINATE_DECIMAL_COUNT) };
}

export function toMarkerFormValues({ title, category, text, lat, lng }) {
  return { title, category, text, ...toPositionText({ lat, lng }) };
}
