// The abbreviations that inscriptions use, without their full stops, and the words that disambiguate them.

const toMap = (object) => new Map(Object.entries(object));
const toSet = (text) => new Set(text.trim().split(/\s+/));

/** These come before a name or phrase, so they never end a sentence. */
export const PREFIXES = toMap({
  Adj: 'Adjutant',
  Adm: 'Admiral',
  Asst: 'Assistant',
  Atty: 'Attorney',
  Brig: 'Brigadier',
  Bro: 'Brother',
  Bvt: 'Brevet',
  Capt: 'Captain',
  Cdr: 'Commander',
  Cmdr: 'Commander',
  Col: 'Colonel',
  Cols: 'Colonels',
  Cpl: 'Corporal',
  Drs: 'Doctors',
  Fr: 'Father',
  Ft: 'Fort',
  Gen: 'General',
  Gens: 'Generals',
  Gov: 'Governor',
  Hon: 'Honorable',
  Lieut: 'Lieutenant',
  Lt: 'Lieutenant',
  Maj: 'Major',
  Messrs: 'Messieurs',
  Mr: 'Mister',
  Mrs: 'Missus',
  Ms: 'Miz',
  Msgr: 'Monsignor',
  Mt: 'Mount',
  Pres: 'President',
  Prof: 'Professor',
  Pt: 'Point',
  Pvt: 'Private',
  Rep: 'Representative',
  Rev: 'Reverend',
  Revs: 'Reverends',
  Rt: 'Right',
  Sen: 'Senator',
  Sgt: 'Sergeant',
  Ste: 'Sainte',
  Sts: 'Saints',
  Supt: 'Superintendent',
  Benj: 'Benjamin',
  Chas: 'Charles',
  Geo: 'George',
  Jas: 'James',
  Jno: 'John',
  Jos: 'Joseph',
  Robt: 'Robert',
  Thos: 'Thomas',
  Wm: 'William',
  approx: 'approximately',
  'e.g': 'for example',
  'i.e': 'that is',
  v: 'versus',
  vs: 'versus',
});

/** These are abbreviations only before a number. */
export const NUMBER_PREFIXES = toMap({
  b: 'born',
  c: 'circa',
  Ca: 'Circa',
  ca: 'circa',
  d: 'died',
  Est: 'Established',
  est: 'established',
  Hwy: 'Highway',
  No: 'Number',
  no: 'number',
  Nos: 'Numbers',
  Rt: 'Route',
  Rte: 'Route',
  Vol: 'Volume',
});

/** These can end a sentence. An empty expansion keeps the word as it is written. */
export const SUFFIXES = toMap({
  Jan: 'January',
  Feb: 'February',
  Mar: 'March',
  Apr: 'April',
  Jun: 'June',
  Jul: 'July',
  Aug: 'August',
  Sep: 'September',
  Sept: 'September',
  Oct: 'October',
  Nov: 'November',
  Dec: 'December',
  Assn: 'Association',
  Assoc: 'Association',
  Ave: 'Avenue',
  Bldg: 'Building',
  Blvd: 'Boulevard',
  Bros: 'Brothers',
  Cav: 'Cavalry',
  Corp: 'Corporation',
  Dept: 'Department',
  Esq: 'Esquire',
  Hwy: 'Highway',
  Inc: 'Incorporated',
  Inf: 'Infantry',
  Jnr: 'Junior',
  Jr: 'Junior',
  Ln: 'Lane',
  Ltd: 'Limited',
  Mfg: 'Manufacturing',
  Mtn: 'Mountain',
  Rd: 'Road',
  Regt: 'Regiment',
  'R.R': 'Railroad',
  Sr: 'Senior',
  Twp: 'Township',
  Univ: 'University',
  'N.C': 'North Carolina',
  'N.J': 'New Jersey',
  'N.Y': 'New York',
  Ala: 'Alabama',
  Calif: 'California',
  Ga: 'Georgia',
  Ky: 'Kentucky',
  Md: 'Maryland',
  Pa: 'Pennsylvania',
  Tenn: 'Tennessee',
  Tex: 'Texas',
  Va: 'Virginia',
  etc: 'et cetera',
  Co: '',
  'Ph.D': '',
  'a.m': '',
  'p.m': '',
});

/** These are abbreviations only after a number: `[singular, plural]`. */
export const UNITS = toMap({
  blk: ['block', 'blocks'],
  blks: ['block', 'blocks'],
  ft: ['foot', 'feet'],
  lb: ['pound', 'pounds'],
  lbs: ['pound', 'pounds'],
  mi: ['mile', 'miles'],
  yd: ['yard', 'yards'],
  yds: ['yard', 'yards'],
});

/** These are directions only after a distance; elsewhere they are initials. */
export const DIRECTIONS = toMap({
  N: 'north',
  NE: 'northeast',
  E: 'east',
  SE: 'southeast',
  S: 'south',
  SW: 'southwest',
  W: 'west',
  NW: 'northwest',
});

export const DISTANCE_WORDS = toSet('mi mile miles ft feet yd yds yards blk blks block blocks');

/** Between two names "St." is Saint, unless it follows one of these or precedes one of STRUCTURE_WORDS. */
export const COMMON_STREET_NAMES = toSet(`
  Broad Chestnut Church Commerce Elm Fifth First Fourth Front High Main Market Oak Pine Second State Third Walnut Water
`);

export const STRUCTURE_WORDS = toSet('Baptist Bridge Cemetery Church Historic Methodist School Station');

/** After these "Co." is Company. Elsewhere it can be County, and is left as it is written. */
export const COMPANY_WORDS = toSet(
  '& and Bros Coal Electric Gas Insurance Iron Land Lumber Mfg Milling Mining Oil Power Railroad Railway Steel',
);

/** Capitalized, these begin a sentence and are not part of a name. */
export const SENTENCE_OPENERS = toSet(`
  A About After All Also Although Among An And As At Because Before Both Built But By During Each For From He Her Here
  His However In It Its Later Many Most Near Nearby Now Of On One Other She Since Some That The Their Then There These
  They This Those Though To Today Two Under Until Upon We When While With
`);
