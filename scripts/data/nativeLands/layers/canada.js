// Canada's reserves and settlement lands, and its historic and modern treaty areas.

export const canadaLands = {
  sourceId: 'canada-lands',
  path: 'native-lands-canada/aboriginal-lands.geojson.gz',
  maxToleranceM: 400,
  toFields: ({ name }) => ({
    key: name,
    type: 'present_day_land',
    name: name.replace(/\b(INDIAN RESERVE|I\.R\.|IR(?= ))/, 'RESERVE'),
  }),
};

export const canadaTreaties = {
  sourceId: 'canada-treaties',
  path: 'native-lands-canada/treaties.geojson.gz',
  maxToleranceM: 1000,
  toFields: ({ tag, name }) => ({ key: tag, type: 'treaty', name: name.replace('#', '') }),
};
