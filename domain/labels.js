// The words that users see for each enumeration value.

export const CATEGORY_LABELS = {
  historical_marker: { full: 'Historical marker', short: 'Marker', plural: 'Markers' },
  park_site: { full: 'Park site', short: 'Park site', plural: 'Parks' },
  hot_spring: { full: 'Hot spring', short: 'Hot spring', plural: 'Hot springs' },
  native_land: { full: 'Native land', short: 'Native land', plural: 'Native lands' },
  interpretive_sign: { full: 'Interpretive sign', short: 'Sign', plural: 'Signs' },
};

export const STATUS_LABELS = { active: 'Active', hidden: 'Hidden', missing: 'Missing', removed: 'Removed' };

export const TEXT_TYPE_LABELS = {
  inscription: 'Inscription',
  description: 'Description',
  ai_summary: 'AI-written summary',
  listing: 'From the record',
};
