// The National Register of Historic Places: points, joined with the workbook and Wikipedia's summaries.
import { findRegionByCode } from '../../../domain/regions.js';
import { cleanLine } from '../text/cleanText.js';
import { restoreNameOrder } from '../text/invertedNames.js';
import { describeListing } from './nationalRegisterListing.js';

// Paperwork on an earlier listing. Without the note, the row merges with that listing.
const AMENDMENT_PATTERN =
  /[ ,-]*[([]?\b(boundary (increa|decrea|expansion|extension|revision|adjustment|clarification)|ad+itional documentation|amendment)[^)\]]*[)\]]?/gi;

function toRecord(point, attributes = {}, summary) {
  const name = cleanLine(String(attributes['Property Name'] ?? point.name));
  const title = restoreNameOrder(name.replace(AMENDMENT_PATTERN, ''));
  const region = findRegionByCode(point.state)?.name;
  const record = {
    key: point.refnum,
    // Other sources cite a district's listing for any one building in it.
    registerNumber: point.resource_type === 'd' ? null : point.refnum,
    title,
    category: 'historical_marker',
    text: describeListing({ title, region, point, attributes }),
    textType: 'listing',
    lat: point.lat,
    lng: point.lng,
    region,
    locality: attributes.City,
    sourceUrl: attributes['External Link'] ?? `https://npgallery.nps.gov/AssetDetail/NRIS/${point.refnum}`,
    isAmendment: name.search(AMENDMENT_PATTERN) >= 0,
    rejectionReason: attributes['Restricted Address'] ? 'restricted address' : null,
  };
  if (!summary) return record;
  return {
    ...record,
    text: summary.blurb,
    textType: 'description',
    sourceId: 'wikipedia',
    sourceUrl: summary.wikiUrl,
  };
}

export const nationalRegister = {
  id: 'national-register',
  sourceId: 'national-register',
  async readRecords(files) {
    const workbookRows = await files.readWorkbook('nrhp/national-register-listed-20240710.xlsx');
    const summaryRows = await files.readNdjson('wikipedia-nrhp-summaries/summaries.ndjson.gz');
    const attributes = new Map(workbookRows.map((row) => [row['Ref#'], row]));
    const summaries = new Map(summaryRows.map((row) => [row.refnum, row]));
    const points = await files.readNdjson('nrhp/nrhp-points.ndjson.gz');
    return points
      .map((point) => toRecord(point, attributes.get(point.refnum), summaries.get(point.refnum)))
      .sort((first, second) => first.isAmendment - second.isAmendment);
  },
};
