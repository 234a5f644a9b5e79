// Composes sentences from a National Register listing's structured facts.
import uniq from 'lodash/uniq.js';

import { formatInteger } from '../../../domain/format.js';
import { formatCounty } from '../locator.js';
import { formatList } from '../text/sentences.js';

const RESOURCE_NAMES = { b: 'building', d: 'district', s: 'site', t: 'structure', o: 'object' };
const NAMED_KIND_PATTERN =
  / (Church|School|Bridge|Cemetery|Courthouse|Hotel|Library|Barn|Mill|Depot|Lighthouse)$/;
// The areas of significance that do not read well in lower case. Null ones say nothing.
const SIGNIFICANCE_NAMES = {
  'politics/government': 'government',
  'community planning and development': 'community planning',
  'exploration/settlement': 'early settlement',
  'exploration/settlemen': 'early settlement',
  'entertainment/recreation': 'recreation',
  'health/medicine': 'medicine',
  military: 'military history',
  'performing arts': 'the performing arts',
  prehistoric: 'precontact archeology',
  'historic non-aboriginal': 'historical archeology',
  'historic aboriginal': 'Native American archeology',
  black: 'Black history',
  european: 'European heritage',
  hispanic: 'Hispanic heritage',
  asian: 'Asian heritage',
  'native american': 'Native American heritage',
  'american indian': 'Native American heritage',
  'alaska native': 'Alaska Native heritage',
  'pacific-islander': 'Pacific Islander heritage',
  'pacific islander': 'Pacific Islander heritage',
  'other-ethnic': 'ethnic heritage',
  other: null,
};

function listSignificanceNames(areasText) {
  const names = (areasText ?? '')
    .toLowerCase()
    .split(';')
    .map((area) =>
      area
        .trim()
        .replace(/^(ethnic heritage|archeology)-/, '')
        .replace(' - ', ' '),
    )
    .map((area) => (area in SIGNIFICANCE_NAMES ? SIGNIFICANCE_NAMES[area] : area));
  return uniq(names.filter(Boolean));
}

function getResourceName(title, { resource_type: type, contributing_building_count: buildingCount }) {
  if (type !== 'd' && buildingCount > 1) return 'property';
  return title.match(NAMED_KIND_PATTERN)?.[1].toLowerCase() ?? RESOURCE_NAMES[type] ?? 'property';
}

/** `attributes` is the listing's workbook row, or an empty object. */
export function describeListing({ title, region, point, attributes }) {
  const county = formatCounty(attributes.County, region);
  const significance = formatList(listSignificanceNames(attributes['Area of Significance']));
  const buildingCount = point.contributing_building_count;
  const landmarkDate = attributes['NHL Designated Date'];
  const joinPresent = (parts) => parts.filter(Boolean).join(' ');

  const firstSentence = joinPresent([
    `This ${getResourceName(title, point)}`,
    county && `in ${county}`,
    'was added to the National Register of Historic Places',
    point.listed_year && `in ${point.listed_year}`,
    significance && `for its significance in ${significance}`,
  ]);
  return joinPresent([
    `${firstSentence}.`,
    buildingCount > 1 && `The listing includes ${formatInteger(buildingCount)} historic buildings.`,
    landmarkDate instanceof Date &&
      `It was named a National Historic Landmark in ${landmarkDate.getUTCFullYear()}.`,
  ]);
}
