// Builds the inputs of the data build and of the native land lookup.
import { randomUUID } from 'node:crypto';

/** Stands in for `createDataFiles`. A file that `rowsByPathPart` does not name is empty. */
export function createMemoryDataFiles(rowsByPathPart) {
  const readRows = async (path) =>
    Object.entries(rowsByPathPart).find(([part]) => path.includes(part))?.[1] ?? [];
  return { readNdjson: readRows, readCsv: readRows, readFeatures: readRows, readWorkbook: readRows };
}

/** The record that a single-file dataset makes of one row. */
export async function readRecord(dataset, row) {
  const [record] = await dataset.readRecords(createMemoryDataFiles({ '': [row] }));
  return record;
}

export function buildSquareRing(west, south, sizeDegrees) {
  const [east, north] = [west + sizeDegrees, south + sizeDegrees];
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

/** @param fields `parts` is the MultiPolygon's coordinates. */
export function buildLand({ parts = [[buildSquareRing(-100, 40, 2)]], ...fields } = {}) {
  return {
    id: randomUUID(),
    name: 'River People',
    type: 'language_area',
    summary: '',
    source: 'Test source',
    sourceUrl: null,
    polygon: { type: 'MultiPolygon', coordinates: parts },
    ...fields,
  };
}

export function buildEntry(fields) {
  return {
    id: randomUUID(),
    datasetId: randomUUID(),
    subjectType: 'place',
    registerNumber: null,
    title: 'Alder Mill',
    category: 'historical_marker',
    text: 'The mill ground corn for the valley. '.repeat(5),
    textType: 'description',
    lat: 40,
    lng: -100,
    status: 'active',
    photos: [],
    isPrivateProperty: false,
    ...fields,
  };
}
