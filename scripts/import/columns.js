// Maps the column names and JSON keys that people use to Marker fields.
import memoize from 'lodash/memoize.js';

// Names are lower case without punctuation. When a row has several, the first with a value is used.
const COLUMN_NAMES_BY_FIELD = {
  id: ['id', 'markerid'],
  title: ['title', 'name'],
  lat: ['lat', 'latitude'],
  lng: ['lng', 'lon', 'long', 'longitude'],
  text: ['text', 'inscription', 'description'],
  inscription: ['inscription'],
  textType: ['texttype'],
  category: ['category'],
  status: ['status'],
  missing: ['missing'],
  region: ['region', 'state', 'province', 'stateorprov'],
  locality: ['locality', 'city', 'town', 'cityortown'],
  source: ['source'],
  sourceUrl: ['sourceurl', 'url', 'link'],
  photoUrls: ['photourls', 'photourl'],
  photoCredits: ['photocredits', 'photocredit'],
  isPrivateProperty: ['isprivateproperty', 'privateproperty'],
  nativeLandId: ['nativelandid'],
  createdAt: ['createdat'],
  erectedYear: ['yearerected'],
  erectedBy: ['erectedby'],
};
const FIELD_ENTRIES = Object.entries(COLUMN_NAMES_BY_FIELD);
const REQUIRED_FIELDS = ['title', 'lat', 'lng'];

/** "Latitude (minus=S)" is "latitude". */
const normalizeColumnName = memoize((columnName) =>
  columnName
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\(.*\)|[^a-z0-9]/g, ''),
);

export function isBlank(value) {
  return value === undefined || value === null || (typeof value === 'string' && value.trim() === '');
}

/** Returns, for each required field that `columnNames` lacks, its accepted names: "lat or latitude". */
export function listMissingColumns(columnNames) {
  const names = columnNames.map(normalizeColumnName);
  return REQUIRED_FIELDS.map((field) => COLUMN_NAMES_BY_FIELD[field])
    .filter((acceptedNames) => !acceptedNames.some((name) => names.includes(name)))
    .map((acceptedNames) => acceptedNames.join(' or '));
}

/** Turns `[columnName, value]` pairs into `{ field: value }`. Blank values are undefined. */
export function mapColumns(entries) {
  const valuesByName = new Map(
    entries.filter(([, value]) => !isBlank(value)).map(([name, value]) => [normalizeColumnName(name), value]),
  );
  return Object.fromEntries(
    FIELD_ENTRIES.map(([field, names]) => [
      field,
      valuesByName.get(names.find((name) => valuesByName.has(name))),
    ]),
  );
}
