// Field schemas shared by forms, callables and the importer. Their messages are shown to users.
import { z } from 'zod';

import { CATEGORIES, STATUSES } from './marker.js';

const LAT_MESSAGE = 'Enter a latitude between −90 and 90.';
const LNG_MESSAGE = 'Enter a longitude between −180 and 180.';

export const idSchema = z.guid();
export const categorySchema = z.enum(CATEGORIES, 'Choose a category.');
export const statusSchema = z.enum(STATUSES, 'Choose a status.');
export const latSchema = z.number(LAT_MESSAGE).min(-90, LAT_MESSAGE).max(90, LAT_MESSAGE);
export const lngSchema = z.number(LNG_MESSAGE).min(-180, LNG_MESSAGE).max(180, LNG_MESSAGE);
export const positionSchema = z.object({ lat: latSchema, lng: lngSchema });

export function isValidId(value) {
  return idSchema.safeParse(value).success;
}
