// Public sites of the National Underground Railroad Network to Freedom.
import { extractProse } from '../text/webProse.js';

function toRecord({ properties, geometry }) {
  const [lng, lat] = geometry.coordinates;
  return {
    key: `${properties.State_1} ${properties.Location_Name}`,
    title: properties.Location_Name,
    category: 'park_site',
    text: extractProse(properties.Short_Summary),
    textType: 'description',
    lat,
    lng,
    region: properties.State_1,
    locality: properties.City_1,
  };
}

export const networkToFreedom = {
  id: 'network-to-freedom',
  sourceId: 'network-to-freedom',
  async readRecords(files) {
    return (await files.readFeatures('nps-network-to-freedom/public_sites.geojson.gz')).map(toRecord);
  },
};
