// The build pipeline: read each dataset, normalize its records, merge duplicates and count the outcome.
import countBy from 'lodash/countBy.js';
import partition from 'lodash/partition.js';

import { hasNarrativeText } from '../../domain/marker.js';
import { createLocator } from './locator.js';
import { mergeEntries } from './mergeEntries.js';
import { buildLands, createTerritoryDataset } from './nativeLands/buildLands.js';
import { normalizeRecords } from './normalizeRecords.js';

// A constant, so that the same source files always give the same output. The importer sets its own times.
const EDITION_TIMESTAMP_MS = Date.UTC(2027, 0, 1);

function toMarker(entry) {
  return {
    id: entry.id,
    title: entry.title,
    category: entry.category,
    text: entry.text,
    textType: entry.textType,
    lat: entry.lat,
    lng: entry.lng,
    status: entry.status,
    photoUrls: entry.photos.map((photo) => photo.url),
    photoCredits: entry.photos.map((photo) => photo.credit),
    source: entry.source,
    sourceUrl: entry.sourceUrl,
    region: entry.region,
    locality: entry.locality,
    isPrivateProperty: entry.isPrivateProperty,
    nativeLandId: entry.nativeLandId,
    createdBy: null,
    createdAt: EDITION_TIMESTAMP_MS,
    updatedAt: EDITION_TIMESTAMP_MS,
  };
}

function buildReport(results, entries) {
  const entryCounts = countBy(entries, 'datasetId');
  const summarizeResult = ({ datasetId, accepted, rejections }) => ({
    readCount: accepted.length + rejections.length,
    rejectedCount: rejections.length,
    mergedCount: accepted.length - (entryCounts[datasetId] ?? 0),
    entryCount: entryCounts[datasetId] ?? 0,
    rejectedCountsByReason: countBy(rejections, 'rejectionReason'),
  });
  return {
    entryCount: entries.length,
    proseCount: entries.filter(hasNarrativeText).length,
    countsByCategory: countBy(entries, 'category'),
    countsByTextType: countBy(entries, 'textType'),
    countsByStatus: countBy(entries, 'status'),
    datasets: Object.fromEntries(results.map((result) => [result.datasetId, summarizeResult(result)])),
  };
}

export async function buildCollection({ files, datasets, layers, onProgress }) {
  const locator = await createLocator();
  onProgress('Building native land outlines');
  const landResult = await buildLands(files, layers);

  const results = [];
  for (const dataset of [...datasets, createTerritoryDataset(landResult, locator)]) {
    onProgress(`Reading ${dataset.id}`);
    const outcomes = normalizeRecords(await dataset.readRecords(files), dataset, locator);
    const [rejections, accepted] = partition(outcomes, 'rejectionReason');
    results.push({ datasetId: dataset.id, accepted, rejections });
  }

  onProgress('Merging duplicates');
  const entries = mergeEntries(results.flatMap(({ accepted }) => accepted));
  return {
    markers: entries.map(toMarker),
    lands: landResult.lands,
    rejections: results.flatMap(({ rejections }) => rejections),
    report: buildReport(results, entries),
  };
}
