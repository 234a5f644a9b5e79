// The source manifest: who publishes each data set, under which licence, and the credit that it requires.
// `name` is the `source` of the entries that come from it.

const PUBLIC_DOMAIN = { license: 'Public domain', licenseUrl: null };
const CC_BY = { license: 'CC BY 4.0', licenseUrl: 'https://creativecommons.org/licenses/by/4.0/' };
const CC_BY_SA = { license: 'CC BY-SA 4.0', licenseUrl: 'https://creativecommons.org/licenses/by-sa/4.0/' };
const OPEN_GOVERNMENT_CANADA = {
  license: 'Open Government Licence – Canada',
  licenseUrl: 'https://open.canada.ca/en/open-government-licence-canada',
  attribution:
    'Contains information licensed under the Open Government Licence – Canada. Outlines simplified.',
};
// A real project gets a source with this licence only when the operator names it.
const UNCONFIRMED = { license: 'Terms set by the agency', licenseUrl: null, isLicenseUnconfirmed: true };

const PLACE_SOURCES = [
  {
    id: 'national-register',
    name: 'National Register of Historic Places',
    publisher: 'National Park Service',
    url: 'https://www.nps.gov/subjects/nationalregister/',
    attribution: 'National Park Service, with some positions from Wikidata (CC0).',
    ...PUBLIC_DOMAIN,
  },
  {
    id: 'wikipedia',
    name: 'Wikipedia (CC BY-SA 4.0)',
    publisher: 'Wikipedia contributors',
    url: 'https://en.wikipedia.org/',
    attribution: 'Wikipedia contributors. Each entry links to its article.',
    ...CC_BY_SA,
  },
  {
    id: 'lost-and-hidden-atlas',
    name: 'Lost & Hidden Atlas',
    publisher: 'Lost & Hidden Atlas',
    url: 'https://mrroot3r.github.io/Lost-and-Hidden-Atlas/',
    attribution:
      'Lost & Hidden Atlas, modified. An AI model wrote its stories. Each photo shows its own credit and license.',
    ...CC_BY,
  },
  {
    id: 'open-plaques',
    name: 'Open Plaques',
    publisher: 'Open Plaques',
    url: 'https://openplaques.org/',
    attribution: 'Open Plaques contributors.',
    ...PUBLIC_DOMAIN,
  },
  {
    id: 'nps',
    name: 'National Park Service',
    publisher: 'National Park Service',
    url: 'https://www.nps.gov/subjects/developer/',
    attribution: 'Parks, places, exhibits and visitor sites from the National Park Service.',
    ...PUBLIC_DOMAIN,
  },
  {
    id: 'network-to-freedom',
    name: 'Underground Railroad Network to Freedom',
    publisher: 'National Park Service',
    url: 'https://www.nps.gov/subjects/undergroundrailroad/',
    attribution: 'National Park Service, National Underground Railroad Network to Freedom.',
    ...PUBLIC_DOMAIN,
  },
  {
    id: 'gnis',
    name: 'USGS Geographic Names',
    publisher: 'U.S. Geological Survey',
    url: 'https://www.usgs.gov/us-board-on-geographic-names',
    attribution: 'U.S. Geological Survey, Geographic Names Information System.',
    ...PUBLIC_DOMAIN,
  },
  {
    id: 'usfs',
    name: 'U.S. Forest Service',
    publisher: 'USDA Forest Service',
    url: 'https://data.fs.usda.gov/geodata/',
    attribution: 'USDA Forest Service recreation sites.',
    ...PUBLIC_DOMAIN,
  },
  {
    id: 'blm',
    name: 'Bureau of Land Management',
    publisher: 'Bureau of Land Management',
    url: 'https://www.blm.gov/services/geospatial',
    attribution: 'Bureau of Land Management, National Recreation Site Points.',
    ...PUBLIC_DOMAIN,
  },
  {
    id: 'noaa',
    name: 'NOAA Thermal Springs List',
    publisher: 'NOAA National Centers for Environmental Information',
    url: 'https://doi.org/10.25921/c8p0-zs06',
    attribution: 'NOAA, Thermal Springs List for the United States (1981).',
    ...PUBLIC_DOMAIN,
  },
  ...[
    { id: 'texas', name: 'Texas Historical Commission', url: 'https://atlas.thc.texas.gov/' },
    {
      id: 'virginia',
      name: 'Virginia Department of Historic Resources',
      url: 'https://www.dhr.virginia.gov/',
    },
    {
      id: 'north-carolina',
      name: 'North Carolina Department of Natural and Cultural Resources',
      url: 'https://www.dncr.nc.gov/',
    },
    { id: 'michigan', name: 'Michigan History Center', url: 'https://www.michigan.gov/mhc' },
    {
      id: 'pennsylvania',
      name: 'Pennsylvania Historical and Museum Commission',
      url: 'https://www.phmc.pa.gov/',
    },
  ].map((agency) => ({
    ...agency,
    publisher: agency.name,
    attribution: `Marker texts from the ${agency.name}.`,
    ...UNCONFIRMED,
  })),
];

const NATIVE_LAND_SOURCES = [
  {
    id: 'census-areas',
    name: 'U.S. Census Bureau',
    publisher: 'U.S. Census Bureau',
    url: 'https://www.census.gov/programs-surveys/geography.html',
    attribution: 'American Indian, Alaska Native and Native Hawaiian areas, 2025. Outlines simplified.',
    ...PUBLIC_DOMAIN,
  },
  {
    id: 'canada-lands',
    name: 'Natural Resources Canada',
    publisher: 'Natural Resources Canada',
    url: 'https://natural-resources.canada.ca/',
    ...OPEN_GOVERNMENT_CANADA,
  },
  {
    id: 'canada-treaties',
    name: 'Crown-Indigenous Relations Canada',
    publisher: 'Crown-Indigenous Relations and Northern Affairs Canada',
    url: 'https://www.rcaanc-cirnac.gc.ca/',
    ...OPEN_GOVERNMENT_CANADA,
  },
  {
    id: 'royce-cessions',
    name: 'U.S. Forest Service, after Royce (1899)',
    publisher: 'USDA Forest Service',
    url: 'https://data.fs.usda.gov/geodata/',
    attribution:
      'USDA Forest Service, Tribal Lands Ceded to the United States, after C. C. Royce (1899). Outlines simplified.',
    ...CC_BY,
  },
  {
    id: 'claims-commission',
    name: 'Indian Claims Commission (1978)',
    publisher: 'Indian Claims Commission',
    url: 'https://www.nps.gov/subjects/nagpra/',
    attribution:
      'Indian Land Areas Judicially Established, 1978, digitized by the National Park Service. Outlines simplified.',
    ...PUBLIC_DOMAIN,
  },
  {
    id: 'language-areas',
    name: 'Glottography, after Asher & Moseley (2007)',
    publisher: 'Glottography',
    url: 'https://github.com/Glottography/asher2007world',
    attribution:
      'Glottography, derived from Asher & Moseley (eds.), Atlas of the World’s Languages, 2nd edition, Routledge, 2007. Outlines simplified and some names updated.',
    ...CC_BY,
  },
];

const GEOGRAPHY_SOURCES = [
  {
    id: 'geonames',
    name: 'GeoNames',
    publisher: 'GeoNames',
    url: 'https://www.geonames.org/',
    attribution: 'City names and positions from GeoNames.',
    ...CC_BY,
  },
  {
    id: 'natural-earth',
    name: 'Natural Earth',
    publisher: 'Natural Earth',
    url: 'https://www.naturalearthdata.com/',
    attribution:
      'Province outlines from Natural Earth, with states and counties from the U.S. Census Bureau.',
    ...PUBLIC_DOMAIN,
  },
];

/** `[{ id, kind, name, publisher, url, license, licenseUrl, attribution, isLicenseUnconfirmed? }]` */
export const DATA_SOURCES = [
  ...PLACE_SOURCES.map((source) => ({ ...source, kind: 'places' })),
  ...NATIVE_LAND_SOURCES.map((source) => ({ ...source, kind: 'native_lands' })),
  ...GEOGRAPHY_SOURCES.map((source) => ({ ...source, kind: 'geography' })),
];

export function getDataSource(sourceId) {
  const source = DATA_SOURCES.find(({ id }) => id === sourceId);
  if (!source) throw new Error(`sourceId must be in DATA_SOURCES, received ${sourceId}`);
  return source;
}
