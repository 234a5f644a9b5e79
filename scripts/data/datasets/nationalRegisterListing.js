// Composes sentences from a National Register listing's structured facts.
import uniq from 'lodash/uniq.js';

import { formatInteger } from '../../../domain/format.js';
import { formatList } from '../text/sentences.js';

const RESOURCE_NAMES = { b: 'building', d: 'district', s: 'site', t: 'structure', o: 'object' };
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

/** @param attributes The listing's workbook row, or an empty object. */
export function describeListing(point, attributes) {
  const buildingCount = point.contributing_building_count;
  const hasSeveralBuildings = buildingCount > 1;
  const resourceName =
    (hasSeveralBuildings && point.resource_type !== 'd' ? null : RESOURCE_NAMES[point.resource_type]) ??
    'property';
  const year = attributes['Listed Date']?.getUTCFullYear?.() ?? point.listed_year;
  const significance = formatList(listSignificanceNames(attributes['Area of Significance']));
  const landmarkDate = attributes['NHL Designated Date'];

  return [
    `This ${resourceName} was added to the National Register of Historic Places${year ? ` in ${year}` : ''}${significance ? ` for its significance in ${significance}` : ''}.`,
    hasSeveralBuildings && `The listing includes ${formatInteger(buildingCount)} historic buildings.`,
    landmarkDate instanceof Date &&
      `It was named a National Historic Landmark in ${landmarkDate.getUTCFullYear()}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
