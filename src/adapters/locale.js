// Defaults that follow the phone's region.
import { getLocales } from 'expo-localization';

const ROAD_MILE_REGION_CODES = ['US', 'GB'];

export function createLocale() {
  return {
    getUnits: () => (ROAD_MILE_REGION_CODES.includes(getLocales()[0].regionCode) ? 'imperial' : 'metric'),
  };
}
