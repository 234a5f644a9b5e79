// Turns the fields of one row into a Marker, filling in what the row leaves out.
import truncate from 'lodash/truncate.js';
import { v5 as createNameBasedUuid } from 'uuid';

import { formatLocality } from '../../domain/format.js';
import { CATEGORY_LABELS } from '../../domain/labels.js';
import { REGIONS } from '../../domain/regions.js';
import { isValidId } from '../../domain/schemas.js';
import { foldTitle } from '../../domain/titles.js';
import { convertHmdbFields, isHmdbRow } from './hmdbFields.js';
import { foldLabel, rowSchema } from './rowSchema.js';

const ID_NAMESPACE = 'c0a4e2f6-5b1d-4f0e-9c37-8d6b21f4a975';
const DEFAULT_SOURCE = 'Wayside';
const REGION_NAMES_BY_LABEL = new Map(
  REGIONS.flatMap(({ name, code }) => [name, code].map((label) => [foldLabel(label), name])),
);

function describeIssue({ path: [field], message }, fields) {
  if (fields[field] === undefined) return `${field} is missing`;
  return `${field} ${message}, received ${truncate(JSON.stringify(fields[field]), { length: 60 })}`;
}

/** Row numbers such as 1, 2, 3 repeat between files, so they identify a marker only with its source. */
function getMarkerId({ id, source, title, lat, lng }) {
  if (isValidId(id)) return id.toLowerCase();
  const identity = id && source ? [source, id] : [foldTitle(title), lat, lng, id];
  return createNameBasedUuid(JSON.stringify(identity), ID_NAMESPACE);
}

/** States only the row's own facts, for a row without text. */
function buildListingText({ category, erectedYear, erectedBy }, location) {
  const erection = [erectedYear && `in ${erectedYear}`, erectedBy && `by ${erectedBy}`].filter(Boolean);
  const sentences = [`${CATEGORY_LABELS[category].full} in or near ${formatLocality(location)}.`];
  if (erection.length > 0) sentences.push(`Erected ${erection.join(' ').replace(/\.$/, '')}.`);
  return sentences.join(' ');
}

function findPositionFault({ lat, lng }, statedRegion, { findRegion }) {
  if (lat === 0 && lng === 0) return 'position 0, 0 stands for a missing position';
  const isInRegion = (position) => findRegion(position) === statedRegion;
  // The United Kingdom and Alaska have longitudes of both signs, near 0 and near 180.
  const isSignSuspect = lng > 10 && lng < 170;
  if (statedRegion && isSignSuspect && !isInRegion({ lat, lng }) && isInRegion({ lat, lng: -lng })) {
    return `lng must be negative in ${statedRegion}, received ${lng}`;
  }
  return null;
}

/** Returns `{ marker }`, or `{ reason }` when the row is rejected. The database sets `updatedAt`. */
export function parseRow(rawFields, geography) {
  const fields = isHmdbRow(rawFields) ? convertHmdbFields(rawFields) : rawFields;
  const { data: row, error } = rowSchema.safeParse(fields);
  if (error) return { reason: error.issues.map((issue) => describeIssue(issue, fields)).join('; ') };

  const statedRegion = row.region && REGION_NAMES_BY_LABEL.get(foldLabel(row.region));
  const positionFault = findPositionFault(row, statedRegion, geography);
  if (positionFault) return { reason: positionFault };

  const region = statedRegion ?? geography.findRegion(row);
  const locality = row.locality ?? geography.findNearestCity(row).name;
  const textType = row.textType ?? (fields.inscription === fields.text ? 'inscription' : 'description');
  const marker = {
    id: getMarkerId(row),
    title: row.title,
    category: row.category,
    text: row.text ?? buildListingText(row, { locality, region }),
    textType: row.text ? textType : 'listing',
    lat: row.lat,
    lng: row.lng,
    status: row.status ?? (row.missing ? 'missing' : 'active'),
    photoUrls: row.photoUrls,
    photoCredits: row.photoUrls.map((_url, photoIndex) => row.photoCredits[photoIndex] ?? ''),
    source: row.source ?? DEFAULT_SOURCE,
    sourceUrl: row.sourceUrl,
    region,
    locality,
    isPrivateProperty: row.isPrivateProperty,
    nativeLandId: row.nativeLandId,
    createdBy: null,
    createdAt: row.createdAt,
  };
  return { marker };
}
