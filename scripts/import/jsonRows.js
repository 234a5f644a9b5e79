// Reads NDJSON and GeoJSON. Both yield `{ rowNumber, fields }`, or `{ rowNumber, reason }` for a bad row.
import isPlainObject from 'lodash/isPlainObject.js';

import { isBlank, mapColumns } from './columns.js';

function readFeature({ id, properties, geometry }) {
  if (geometry?.type !== 'Point' || !Array.isArray(geometry.coordinates)) {
    return { reason: `geometry must be a Point with coordinates, received ${geometry?.type ?? 'none'}` };
  }
  const [lng, lat] = geometry.coordinates;
  return { fields: { ...mapColumns(Object.entries({ id, ...properties })), lat, lng } };
}

function readRecord(record) {
  if (!isPlainObject(record)) return { reason: 'must be a JSON object' };
  return record.type === 'Feature' ? readFeature(record) : { fields: mapColumns(Object.entries(record)) };
}

function readLine(line) {
  try {
    return readRecord(JSON.parse(line));
  } catch (error) {
    return { reason: `is not valid JSON: ${error.message}` };
  }
}

export function* readNdjsonRows(text) {
  for (const [lineIndex, line] of text.split(/\r\n|\n|\r/).entries()) {
    if (!isBlank(line)) yield { rowNumber: lineIndex + 1, ...readLine(line) };
  }
}

/** Accepts a FeatureCollection, one Feature, or an array of objects. Rows are numbered from 1. */
export function* readGeoJsonRows(text) {
  const document = JSON.parse(text);
  const records = [document?.features ?? document].flat();
  for (const [recordIndex, record] of records.entries()) {
    yield { rowNumber: recordIndex + 1, ...readRecord(record) };
  }
}
