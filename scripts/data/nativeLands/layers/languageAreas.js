// Language areas at the time of first contact with Europeans.
import { getPresentDayName } from '../nationNames.js';

function toFields({ name: label }) {
  const name = getPresentDayName(label);
  const labelNote = name === label ? '' : ` The atlas labels it “${label}”.`;
  return {
    key: label,
    type: 'language_area',
    name,
    markerTitle: `${name} Language Area`,
    summary: `The Atlas of the World’s Languages maps this as the historical ${name} language area.${labelNote}`,
  };
}

export const languageAreas = {
  sourceId: 'language-areas',
  path: 'native-language-areas/time-of-contact-us-ca.geojson.gz',
  maxToleranceM: 1500,
  toFields,
};
