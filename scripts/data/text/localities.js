// Reduces a source's description of where a place is to one name.
import { cleanTitle } from './titles.js';

const UNUSABLE_PATTERN = /\d|\b(restricted|unknown|not applicable|various|multiple)\b|^.{41}/i;

/** "Near Baird vicinity", "Baird (east side)" and "Baird, Texas" are "Baird". Empty when no name remains. */
export function cleanLocality(locality) {
  const name = cleanTitle(
    locality?.replace(/ ?[,(;].*| (vicinity|vic\.).*|^\s*near |^\s*(north|south)?-?(east|west)? of /gi, ''),
  );
  return UNUSABLE_PATTERN.test(name) ? '' : name;
}
