// The National Park Service's two inventories of map points, which have names and types but no prose.
import { cleanSiteName, describeSite, findSiteNameFault } from '../text/siteNames.js';

// A type that matches none of these is a facility.
const KINDS_BY_TYPE = [
  [/exhibit/i, 'the site of an interpretive exhibit'],
  [/overlook|viewpoint/i, 'a scenic viewpoint'],
  [/cemetery|graveyard/i, 'a cemetery'],
  [/monument|memorial/i, 'a monument'],
  [/ruin/i, 'a historic ruin'],
  [/^fort/i, 'a fortification'],
  [/museum/i, 'a museum'],
  [/^(historic .*|lighthouse|waterfall|visitor center|point of interest)$/i, null],
];

function toSiteRecord({ name, type, lat, lng, areaName }) {
  const title = cleanSiteName(name);
  const match = KINDS_BY_TYPE.find(([pattern]) => pattern.test(type));
  const kind = match?.[1] ?? `a ${type?.toLowerCase()}`;
  return {
    // These inventories have no ids.
    key: `${name} ${lat.toFixed(3)} ${lng.toFixed(3)}`,
    title,
    category: type === 'Exhibit' ? 'interpretive_sign' : 'park_site',
    text: areaName ? describeSite(kind, areaName) : `The National Park Service lists this as ${kind}.`,
    textType: 'listing',
    lat,
    lng,
    areaName,
    rejectionReason: match ? findSiteNameFault(title) : 'facility',
  };
}

export const npsVisitorSites = {
  id: 'nps-visitor-sites',
  sourceId: 'nps',
  async readRecords(files) {
    const rows = await files.readNdjson('nps-points-of-interest/visitor-sites-2026.ndjson.gz');
    return rows.map((row) => toSiteRecord({ ...row, areaName: row.unit_name }));
  },
};

export const npsPointsOfInterest = {
  id: 'nps-points-of-interest',
  sourceId: 'nps',
  async readRecords(files) {
    const features = await files.readFeatures('nps-points-of-interest/points_of_interest.geojson.gz');
    return features.map(({ properties, geometry }) => {
      const [lng, lat] = geometry.coordinates;
      return toSiteRecord({ name: properties.name, type: properties.type, lat, lng });
    });
  },
};
