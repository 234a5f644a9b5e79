// The areas whose original occupancy the Indian Claims Commission established.
import { formatList } from '../../text/sentences.js';
import { getPresentDayName } from '../nationNames.js';

function toFields({ tribe }) {
  // The file has a semicolon for the full stop of "Ste.", and a map number inside one name.
  const labels = (tribe ?? '')
    .replace('Ste;', 'Ste.')
    .replace(/ \d+/, '')
    .split(';')
    .map((label) => label.trim())
    .filter(Boolean);
  const name = formatList(labels.map(getPresentDayName));
  return {
    key: tribe,
    type: 'land_claim',
    name,
    markerTitle: `${name} Land Claim Area`,
    summary: `The Indian Claims Commission’s 1978 map labels this area ${formatList(labels.map((label) => `“${label}”`))}.`,
  };
}

export const landClaims = {
  sourceId: 'claims-commission',
  path: 'native-land-claims/judicially-established-1978.geojson.gz',
  maxToleranceM: 500,
  toFields,
};
