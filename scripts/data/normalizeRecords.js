// Turns a dataset's records into clean entries, or rejections that give the reason.
import { getDataSource } from '../../domain/dataSources.js';
import { MAX_TEXT_LENGTH, MIN_TEXT_LENGTH, MIN_TITLE_LENGTH } from '../../domain/marker.js';
import { positionSchema } from '../../domain/schemas.js';
import { createStableId } from './stableId.js';
import { cleanLine, cleanText } from './text/cleanText.js';
import { cleanLocality } from './text/localities.js';
import { createCaseRestorer } from './text/sentenceCase.js';
import { truncateAtSentence } from './text/sentences.js';
import { cleanTitle, hasSlur } from './text/titles.js';

// About 1 m.
const COORDINATE_DECIMAL_COUNT = 5;

function findPositionFault(record, locator) {
  // Sources write 0 for an unknown coordinate.
  if (!positionSchema.safeParse(record).success || record.lat === 0) return 'no position';
  if (locator.resolveRegion(record, record.region)) return null;
  return record.region ? 'far outside its stated region' : 'outside the covered regions';
}

function findContentFault({ title, text, subjectType }) {
  if (title.length < MIN_TITLE_LENGTH) return 'no title';
  // A reserve's name can transcribe an Indigenous word that only resembles a slur.
  if (subjectType !== 'territory' && hasSlur(title)) return 'slur in title';
  if (text.length < MIN_TEXT_LENGTH) return 'no text';
  return null;
}

function normalizeUrl(url) {
  return /^https?:/.test(url) && URL.canParse(url) ? new URL(url).href : null;
}

function buildEntry(record, dataset, locator) {
  const source = getDataSource(record.sourceId ?? dataset.sourceId);
  const region = locator.resolveRegion(record, record.region);
  return {
    id: createStableId(dataset.id, record.key),
    datasetId: dataset.id,
    subjectType: record.subjectType ?? 'place',
    registerNumber: record.registerNumber ?? null,
    title: record.title,
    category: record.category,
    text: truncateAtSentence(record.text, MAX_TEXT_LENGTH),
    textType: record.textType,
    lat: Number(record.lat.toFixed(COORDINATE_DECIMAL_COUNT)),
    lng: Number(record.lng.toFixed(COORDINATE_DECIMAL_COUNT)),
    status: record.status ?? 'active',
    photos: (record.photos ?? [])
      .map(({ url, credit }) => ({ url: normalizeUrl(url), credit: cleanLine(credit) }))
      .filter(({ url }) => url),
    source: source.name,
    sourceUrl: normalizeUrl(record.sourceUrl) ?? source.url,
    region,
    locality: cleanLocality(record.locality) || locator.findLocality(record, region),
    isPrivateProperty: record.isPrivateProperty ?? false,
    nativeLandId: record.nativeLandId ?? null,
  };
}

/** datasets/index.js describes a record. A rejection is the outcome that has a `rejectionReason`. */
export function normalizeRecords(records, dataset, locator) {
  const restoreCase = createCaseRestorer(records.map(({ text }) => text ?? ''));
  const acceptedKeys = new Set();
  return records.map((rawRecord) => {
    const record = {
      ...rawRecord,
      title: cleanTitle(rawRecord.title),
      text: restoreCase(cleanText(rawRecord.text)),
    };
    const { key, title, lat, lng } = record;
    const rejectionReason =
      record.rejectionReason ??
      findPositionFault(record, locator) ??
      findContentFault(record) ??
      (acceptedKeys.has(key) ? 'repeated key' : null);
    if (rejectionReason) return { datasetId: dataset.id, key, title, lat, lng, rejectionReason };
    acceptedKeys.add(key);
    return buildEntry(record, dataset, locator);
  });
}
