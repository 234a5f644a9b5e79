// Parks and places from the National Park Service's Data API.
import { describeSite, findSiteNameFault, isFacilityName } from '../text/siteNames.js';
import { extractProse } from '../text/webProse.js';

const SIGN_PATTERN = /\b(waysides?|exhibits?|panels?|interpretive signs?)\b|\[sign\]/i;
const THERMAL_TITLE_PATTERN = /\b(hot springs?|geyser)$/i;
// The API also serves photos by others, which are not in the public domain.
const NPS_CREDIT_PATTERN = /\b(NPS|National Park Service)\b/i;
const THIRD_PARTY_CREDIT_PATTERN = /©|copyright|permission|courtesy/i;
const MIN_PROSE_LENGTH = 50;

function listPhotos(images) {
  return images
    .filter(({ credit }) => NPS_CREDIT_PATTERN.test(credit) && !THIRD_PARTY_CREDIT_PATTERN.test(credit))
    .map(({ url, credit }) => ({ url, credit }));
}

/** "7 - Powering Alcatraz" and "[Sign] Drift Logs Wayside #180b" carry the park's own numbering. */
function removeNumbering(title) {
  return title
    .replace(/^\s*(\[\w+\]|#?(\d{1,2}|[A-Z]) ?[-–:] |\d{1,2}[.)] )\s*/, '')
    .replace(/(?<=wayside) #\w+\s*$/i, '');
}

function getPlaceCategory(row) {
  if (SIGN_PATTERN.test([row.title, ...row.tags].join())) return 'interpretive_sign';
  return THERMAL_TITLE_PATTERN.test(row.title.trim()) ? 'hot_spring' : 'park_site';
}

function toPlaceRecord(row) {
  const title = removeNumbering(row.title);
  const category = getPlaceCategory(row);
  const areaName = row.relatedParks[0]?.fullName;
  const prose = [row.bodyText, row.listingDescription]
    .map(extractProse)
    .find((text) => text.length >= MIN_PROSE_LENGTH);
  const kind = category === 'interpretive_sign' ? 'an interpretive sign' : 'a point of interest';
  const facilityReason = isFacilityName(title) ? 'facility' : null;
  return {
    key: row.id,
    subjectType: SIGN_PATTERN.test(row.title) ? 'sign' : 'place',
    title,
    category,
    text: prose ?? (areaName && describeSite(kind, areaName)),
    textType: prose ? 'description' : 'listing',
    lat: Number(row.latitude),
    lng: Number(row.longitude),
    // A national trail crosses several states, so its name does not say where a place is.
    areaName: areaName?.endsWith('Trail') ? null : areaName,
    sourceUrl: row.url,
    photos: listPhotos(row.images),
    status: Number(row.isMapPinHidden) && !Number(row.isOpenToPublic) ? 'hidden' : 'active',
    rejectionReason: prose ? facilityReason : findSiteNameFault(title),
  };
}

function toParkRecord(row) {
  return {
    key: row.parkCode,
    title: row.fullName,
    category: 'park_site',
    text: extractProse(row.description),
    textType: 'description',
    lat: Number(row.latitude),
    lng: Number(row.longitude),
    sourceUrl: row.url,
    photos: listPhotos(row.images),
  };
}

export const npsPlaces = {
  id: 'nps-places',
  sourceId: 'nps',
  readRecords: async (files) => (await files.readNdjson('nps-api/places.ndjson.gz')).map(toPlaceRecord),
};

export const npsParks = {
  id: 'nps-parks',
  sourceId: 'nps',
  readRecords: async (files) => (await files.readNdjson('nps-api/parks.ndjson.gz')).map(toParkRecord),
};
