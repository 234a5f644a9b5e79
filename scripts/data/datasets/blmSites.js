// The places of interest among the Bureau of Land Management's recreation sites.
import { isThermalFeature } from '../text/hotSprings.js';
import { cleanSiteName, findSiteNameFault } from '../text/siteNames.js';
import { extractProse } from '../text/webProse.js';

const KINDS_BY_SUBTYPE = {
  'Interpretive Site': 'an interpretive site',
  'Point of Interest': 'a point of interest',
  'Scenic Overlook': 'a scenic viewpoint',
  'Visitor Center': 'a visitor center',
  Lighthouse: 'a lighthouse',
};
// Climbing crags are filed as overlooks and points of interest, and only their description tells.
const CLIMBING_PATTERN = /^(climbing|bouldering)/i;
// A trail surveyor's caption in place of a name: "Dead tree across trail".
const SURVEY_NOTE_PATTERN = /^\S+ [a-z]{3,} [a-z]{2,}/;
const MIN_PROSE_LENGTH = 80;

function getCategory(title, prose, subtype) {
  if (isThermalFeature(title, prose)) return 'hot_spring';
  return subtype === 'Interpretive Site' ? 'interpretive_sign' : 'park_site';
}

function findFault(title, kind, description) {
  if (!kind || CLIMBING_PATTERN.test(description)) return 'facility';
  return SURVEY_NOTE_PATTERN.test(title) ? 'no distinctive name' : findSiteNameFault(title);
}

function toRecord(row) {
  const title = cleanSiteName(row['Feature Name']);
  const kind = KINDS_BY_SUBTYPE[row['Feature Subtype']];
  const prose = extractProse(row.DESCRIPTION);
  const hasProse = prose.length >= MIN_PROSE_LENGTH;
  return {
    key: row.GlobalID,
    title,
    category: getCategory(title, prose, row['Feature Subtype']),
    text: hasProse ? prose : `The Bureau of Land Management lists this as ${kind}.`,
    textType: hasProse ? 'description' : 'listing',
    lat: Number(row.y),
    lng: Number(row.x),
    sourceUrl: row.WEB_LINK,
    rejectionReason: findFault(title, kind, row.DESCRIPTION),
  };
}

export const blmSites = {
  id: 'blm-sites',
  sourceId: 'blm',
  async readRecords(files) {
    return (await files.readCsv('blm-recreation-sites/BLM_National_Recreation_Site_Points.csv.gz')).map(
      toRecord,
    );
  },
};
