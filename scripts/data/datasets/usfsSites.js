// The Forest Service's interpretive, documentary and observation sites.
import { cleanSiteName, describeSite, findSiteNameFault } from '../text/siteNames.js';

const SITE_TYPES = {
  'INTERPRETIVE SITE': { category: 'interpretive_sign', kind: 'an interpretive site' },
  'INTERPRETIVE VISITOR CENTER': { category: 'park_site', kind: 'an interpretive visitor center' },
  'OBSERVATION SITE': { category: 'park_site', kind: 'a scenic viewpoint' },
  'DOCUMENTARY SITE': { category: 'park_site', kind: 'a point of interest' },
};
// The file cuts longer unit names off in the middle of a word.
const WHOLE_UNIT_NAME_PATTERN = /(Forests?|Grasslands?|Area|Unit|Prairie)$|^National Forests [Ii]n /;

function toRecord(row) {
  const title = cleanSiteName(row.name);
  const siteType = SITE_TYPES[row.type.replace(/ \(.*\)$/, '')];
  const areaName = WHOLE_UNIT_NAME_PATTERN.test(row.unit_name) ? row.unit_name.replace(' In ', ' in ') : null;
  const record = {
    key: `${row.name} ${row.lat.toFixed(3)} ${row.lng.toFixed(3)}`,
    title,
    lat: row.lat,
    lng: row.lng,
  };
  if (!siteType) return { ...record, rejectionReason: 'facility' };
  return {
    ...record,
    category: siteType.category,
    text: describeSite(siteType.kind, `the ${areaName ?? 'National Forest System'}`),
    textType: 'listing',
    rejectionReason: findSiteNameFault(title),
  };
}

export const usfsSites = {
  id: 'usfs-sites',
  sourceId: 'usfs',
  async readRecords(files) {
    return (await files.readNdjson('usfs-recreation-sites/interpretive-sites.ndjson.gz')).map(toRecord);
  },
};
