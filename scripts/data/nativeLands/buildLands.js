// Builds the native lands of every layer, and the dataset of their territory markers.
import { groupBy } from '../../../domain/collections.js';
import { getDataSource } from '../../../domain/dataSources.js';
import { NATIVE_LAND_TYPES } from '../../../domain/nativeLands.js';
import { createStableId } from '../stableId.js';
import { cleanLine } from '../text/cleanText.js';
import { cleanTitle } from '../text/titles.js';
import { buildOutline, findLabelPosition } from './geometry.js';

/** Features with the same key are parts of one land. */
function buildLayerLands(features, layer) {
  const source = getDataSource(layer.sourceId);
  const parts = features.map(({ properties, geometry }) => ({
    fields: layer.toFields(properties),
    geometry,
  }));
  return [...groupBy(parts, ({ fields }) => fields.key).values()].map((group) => {
    const [{ fields }] = group;
    return {
      id: createStableId(layer.sourceId, fields.key),
      name: cleanTitle(fields.name),
      markerTitle: fields.markerTitle ?? fields.name,
      type: fields.type,
      summary: cleanLine(fields.summary),
      sourceId: source.id,
      source: source.name,
      sourceUrl: source.url,
      polygon: buildOutline(
        group.map(({ geometry }) => geometry),
        layer.maxToleranceM,
      ),
    };
  });
}

function findLandFault({ name, polygon }) {
  if (!name) return 'no title';
  return polygon ? null : 'no area';
}

export async function buildLands(files, layers) {
  const candidates = [];
  for (const layer of layers)
    candidates.push(...buildLayerLands(await files.readFeatures(layer.path), layer));
  return {
    lands: candidates.filter((land) => !findLandFault(land)),
    rejections: candidates
      .filter(findLandFault)
      .map((land) => ({ key: land.id, title: land.name, rejectionReason: findLandFault(land) })),
  };
}

/** A land that lies mostly in Mexico or at sea is marked on its edge, where it enters a covered region. */
function findMarkerPosition(polygon, locator) {
  const edgePositions = polygon.coordinates.flat(2).map(([lng, lat]) => ({ lat, lng }));
  return [findLabelPosition(polygon), ...edgePositions].find((position) => locator.resolveRegion(position));
}

function toTerritoryRecord(land, locator) {
  return {
    key: land.id,
    subjectType: 'territory',
    title: land.markerTitle,
    category: 'native_land',
    text: land.summary || NATIVE_LAND_TYPES[land.type].explanation,
    textType: 'listing',
    ...findMarkerPosition(land.polygon, locator),
    sourceId: land.sourceId,
    nativeLandId: land.id,
  };
}

/** The rejections pass through the dataset so that the report counts them. */
export function createTerritoryDataset({ lands, rejections }, locator) {
  return {
    id: 'native-lands',
    readRecords: async () => [...lands.map((land) => toTerritoryRecord(land, locator)), ...rejections],
  };
}
