// Encodes marker summaries as rows. Coordinates keep every digit; a value that repeats is stored once.
import { getPayload } from './documents.js';

export function encodeSummaries(summaries) {
  const indexesByValue = new Map();
  function getValueIndex(value) {
    if (!indexesByValue.has(value)) indexesByValue.set(value, indexesByValue.size);
    return indexesByValue.get(value);
  }
  const rows = summaries.map((summary) => [
    summary.id,
    summary.title,
    summary.lat,
    summary.lng,
    getValueIndex(summary.category),
    getValueIndex(summary.status),
    getValueIndex(summary.region),
    getValueIndex(summary.locality),
    getValueIndex(summary.textType),
    getValueIndex(summary.createdAt),
    getValueIndex(summary.photoUrl),
    getValueIndex(summary.nativeLandId),
  ]);
  return JSON.stringify({ values: [...indexesByValue.keys()], rows });
}

export function decodeSummaries(payload) {
  const { values, rows } = JSON.parse(payload);
  return rows.map((row) => ({
    id: row[0],
    title: row[1],
    lat: row[2],
    lng: row[3],
    category: values[row[4]],
    status: values[row[5]],
    region: values[row[6]],
    locality: values[row[7]],
    textType: values[row[8]],
    createdAt: values[row[9]],
    photoUrl: values[row[10]],
    nativeLandId: values[row[11]],
  }));
}

export function decodeTile(document) {
  return decodeSummaries(getPayload(document));
}
