// Present-day American Indian, Alaska Native and Native Hawaiian areas of the US Census Bureau.
import { getPresentDayName } from '../nationNames.js';

const AREA_NAMES_BY_ACRONYM = {
  ANVSA: 'Alaska Native Village Area',
  OTSA: 'Tribal Area',
  SDTSA: 'Tribal Area',
  TDSA: 'Tribal Area',
};

export const censusAreas = {
  sourceId: 'census-areas',
  path: 'native-areas-census/aiannh-2025.geojson.gz',
  maxToleranceM: 100,
  toFields: ({ GEOID: key, NAMELSAD: censusName, k: kind }) => ({
    key,
    type: kind === 'statistical' ? 'statistical_area' : 'present_day_land',
    name: censusName
      .replace(/[A-Z]{4,5}$/, (acronym) => AREA_NAMES_BY_ACRONYM[acronym] ?? acronym)
      .replace(' (state) ', ' State ')
      .replace(/^Creek\b/, getPresentDayName),
  }),
};
