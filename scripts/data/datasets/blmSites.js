// The places of interest among the Bureau of Land Management's recreation sites.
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
const MIN_PROSE_LENGTH = 80;

function toRecord(row) {
  const title = cleanSiteName(row['Feature Name']);
  const kind = KINDS_BY_SUBTYPE[row['Feature Subtype']];
  const prose = extractProse(row.DESCRIPTION);
  const hasProse = prose.length >= MIN_PROSE_LENGTH;
  return {
    key: row.GlobalID,
    title,
    category: row['Feature Subtype'] === 'Interpretive Site' ? 'interpretive_sign' : 'park_site',
    text: hasProse ? prose : `The Bureau of Land Management lists this as ${kind}.`,
    textType: hasProse ? 'description' : 'listing',
    lat: Number(row.y),
    lng: Number(row.x),
    sourceUrl: row.WEB_LINK,
    rejectionReason: !kind || CLIMBING_PATTERN.test(row.DESCRIPTION) ? 'facility' : findSiteNameFault(title),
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
