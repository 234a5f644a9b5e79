// Places and exhibits from the National Park Service's Data API.
import countBy from 'lodash/countBy.js';

import { restoreUtf8 } from '../text/cleanText.js';
import { isThermalFeature } from '../text/hotSprings.js';
import { describeSite, findSiteNameFault, isFacility } from '../text/siteNames.js';
import { isAcronym } from '../text/titles.js';
import { extractProse } from '../text/webProse.js';
import { listPublicDomainPhotos } from './npsPhotos.js';

const SIGN_PATTERN = /\b(waysides?|exhibits?|panels?|interpretive signs?)\b|\[sign\]/i;
const MIN_PROSE_LENGTH = 50;
const MIN_TRANSLATION_LENGTH = 150;
// Some pages lost the spaces at their line ends: "the armory atHarpers Ferry,where".
const JOINED_WORDS_PATTERN = / [a-z]{2,}[A-Z\d]|[a-z],[a-z]/g;
const MAX_JOINED_WORD_COUNT = 2;
// A paragraph on this many pages is a park's standing notice, not the story of one place.
const BOILERPLATE_PAGE_COUNT = 8;

/** "7 - Powering Alcatraz", "[Sign] Drift Logs Wayside #180b" and "LIHO Wayside" carry a park's own codes. */
function removeParkCodes(title) {
  return title
    .trim()
    .replace(/^(\[\w+\]|#?(\d{1,2}|[A-Z]{1,2}) ?[-–:] |\d{1,2}[.)] )\s*/, '')
    .replace(/^([A-Z]{4})[ :-]+(?=[A-Z][a-z]+.* )/, (prefix, code) => (isAcronym(code) ? prefix : ''))
    .replace(/(?<=wayside) #\w+$/i, '');
}

function isReadable(prose) {
  return (
    prose.length >= MIN_PROSE_LENGTH &&
    (prose.match(JOINED_WORDS_PATTERN)?.length ?? 0) <= MAX_JOINED_WORD_COUNT
  );
}

function findFault(title, prose) {
  if (!prose) return findSiteNameFault(title);
  if (isFacility(title, prose)) return 'facility';
  // Some parks repeat each page in other languages, which the English voice cannot read.
  return prose.length > MIN_TRANSLATION_LENGTH && !/\b(the|and)\b/i.test(prose) ? 'not in English' : null;
}

function getCategory(title, tags, prose) {
  if (SIGN_PATTERN.test(title)) return 'interpretive_sign';
  if (isThermalFeature(title, prose)) return 'hot_spring';
  return SIGN_PATTERN.test(tags.join()) ? 'interpretive_sign' : 'park_site';
}

function toRecord(row, bodyProse) {
  const title = removeParkCodes(restoreUtf8(row.title));
  const prose = [bodyProse, extractProse(row.listingDescription)].find(isReadable);
  const category = getCategory(row.title, row.tags, prose);
  const parkName = row.relatedParks[0]?.fullName;
  const kind = category === 'interpretive_sign' ? 'an interpretive sign' : 'a point of interest';
  return {
    key: row.id,
    subjectType: SIGN_PATTERN.test(row.title) ? 'sign' : 'place',
    title,
    category,
    text: prose ?? (parkName && describeSite(kind, parkName)),
    textType: prose ? 'description' : 'listing',
    lat: Number(row.latitude),
    lng: Number(row.longitude),
    // A national trail crosses several states, so its name does not say where a place is.
    areaName: parkName?.endsWith('Trail') ? null : parkName,
    sourceUrl: row.url,
    photos: listPublicDomainPhotos(row.images),
    status: Number(row.isMapPinHidden) && !Number(row.isOpenToPublic) ? 'hidden' : 'active',
    rejectionReason: findFault(title, prose),
  };
}

export const npsPlaces = {
  id: 'nps-places',
  sourceId: 'nps',
  async readRecords(files) {
    const rows = await files.readNdjson('nps-api/places.ndjson.gz');
    const pages = rows.map((row) => [...new Set(extractProse(row.bodyText).split('\n\n'))]);
    const pageCounts = countBy(pages.flat());
    const isSpecific = (paragraph) => pageCounts[paragraph] < BOILERPLATE_PAGE_COUNT;
    return rows.map((row, index) => toRecord(row, pages[index].filter(isSpecific).join('\n\n')));
  },
};
