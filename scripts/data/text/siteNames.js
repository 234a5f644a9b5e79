// Cleans the names in land agencies' inventories, and recognizes the rows that are not places of interest.
import { cleanTitle } from './titles.js';

function createWordPattern(alternatives) {
  return new RegExp(`\\b(${alternatives.join('|')})\\b`, 'i');
}

const FACILITY_PATTERN = createWordPattern([
  'parking|car park|restrooms?|bathrooms?|toilets?|outhouse|comfort station|showers?|dump station',
  'picnic|day.use|campgrounds?|camping|group camp|rv park|rest area|playground|trail ?heads?|staging area',
  'boat (launch|ramp|dock|access)|(canoe|kayak) (launch|access)|launch( ramp)?$|take.?out|fish cleaning',
  '(river|beach|fishing|coastal|lake) access|access( point)?$|climbing area|shooting range|hang glid\\w+',
  '(bus|shuttle|trolley|tram) stop|fee (station|booth)|pay station|ticket (office|booth)|charging station',
  'gift shop|book ?store|park store|camp store|snack bar|vending|rentals?|atm|wi-?fi|webcam',
  '(drinking|potable) water|(bottle|water).(re)?filling|trash|recycling|dumpster|bike (rack|repair|share)',
  'bikeshare|first aid|aed|life jacket|passport (stamp|cancellation)|pet (relief|waste)',
]);
// These are facilities too, unless their text shows that they have a history.
const AMENITY_PATTERN = createWordPattern([
  'camp ?sites?|amphitheat(er|re)|marina$|(gas|service|entrance|ranger|contact) station|(water|drinking) fountain',
  '(park|field|district|permit) (office|headquarters)|welcome (center|station)|restaurant|cafe|grill$|laundry$',
  '(ball|sports?|soccer|athletic) ?fields?|(tennis|basketball|volleyball) courts?|golf course|swim(ming)? (area|beach)',
  'visitor (center )?information$|visiting your park|bulletin board|trail (junction|fork)|fishing(?=\\))',
]);
const HISTORY_PATTERN = /\b(1[5-8]\d\d|19[0-6]\d)s?\b/;
// A name made only of these does not say which place it is.
const GENERIC_WORDS_PATTERN =
  /\b(the|of|and|scenic|overlook|vista|view|viewpoint|viewing|point|interest|pullout|turnout|visitors?|center|contact|station|information|informative|interpretive|observation|site|sign|signs|kiosk|panel|wayside|exhibit|area|building|bench|cemetery|graveyard|monument|memorial|marker|ruins?|mound|museum|lighthouse|historic|national|pass|range|tube|corrals?|kitchen|gate|rd|highway|road|mp|mile|stop|trail|entrance|north|south|east|west|[a-z])\b|[^\p{L}]/giu;
// "FDR228VISTA", "Road538-1", "(unnamed)".
const CODE_PATTERN = /[a-z]{2}\d|\d[a-z]{3}|_|\bunnamed\b|\bunknown\b|\d-\d{2}|\bfdr ?\d|^fdr\w|\b[es]rma\b/i;
const ABBREVIATIONS = {
  interp: 'Interpretive',
  interpt: 'Interpretive',
  info: 'Information',
  obs: 'Observation',
  hwy: 'Highway',
  mtn: 'Mountain',
  ctr: 'Center',
  cntr: 'Center',
  vc: 'Visitor Center',
  vic: 'Visitor Center',
  cr: 'Creek',
  ck: 'Creek',
  crk: 'Creek',
  lk: 'Lake',
  rec: 'Recreation',
  hist: 'Historic',
  natl: 'National',
  nm: 'National Monument',
  nht: 'National Historic Trail',
  inf: 'Infantry',
  amph: 'Amphitheater',
  cemetary: 'Cemetery',
  th: 'Trailhead',
  cg: 'Campground',
};
const ABBREVIATION_PATTERN = new RegExp(`(?<= )(${Object.keys(ABBREVIATIONS).join('|')})\\b\\.?`, 'gi');

export function isFacility(name, prose = '') {
  return FACILITY_PATTERN.test(name) || (AMENITY_PATTERN.test(name) && !HISTORY_PATTERN.test(prose));
}

/** Removes asset numbers and unit codes: "Bldg #712 Old Mill (CR)" becomes "Old Mill". */
export function cleanSiteName(name) {
  const bareName = (name ?? '')
    .replace(/^[A-Z]{4} MP [\d.]+ \w+ |^[A-Z]+-\d+(-[A-Z])? |, [A-Z]{2}( \d+)?$| \(Historic\)| - RUIN.*/g, '')
    .replace(/^(bldg|building)\.? ?#? ?[\w-]*\d[\w-]*( -)? /i, '')
    .replace(/\([A-Z\d -]{1,6}\)|# ?\d+\w?$/g, '')
    .replace(/^\s*[\w.]{1,4} - /, '')
    .replace(
      /^\s*((?!USS? |CCC |FDR |LBJ )[A-Z]{2,4}[ -]+|[A-Z]*-?\d+[A-Z]?[ -]+(?<!1[6-9]\d\d ))+(?=[A-Z][a-z])/,
      '',
    );
  return cleanTitle(bareName).replace(
    ABBREVIATION_PATTERN,
    (_, abbreviation) => ABBREVIATIONS[abbreviation.toLowerCase()],
  );
}

/** The reason to reject a row that has nothing but this name, or null. */
export function findSiteNameFault(name) {
  if (isFacility(name)) return 'facility';
  if (CODE_PATTERN.test(name) || name.replace(GENERIC_WORDS_PATTERN, '') === '') return 'no distinctive name';
  return null;
}

/** "This is a scenic overlook in Zion National Park", or "on the Blue Ridge Parkway". */
export function describeSite(kind, areaName) {
  const preposition = /(Parkway|Trail|River|Riverway)$/.test(areaName) ? 'along the' : 'in';
  return `This is ${kind} ${preposition} ${areaName}.`;
}
