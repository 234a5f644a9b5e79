// The units of the National Park System, from the National Park Service's Data API.
import { extractProse } from '../text/webProse.js';
import { listPublicDomainPhotos } from './npsPhotos.js';

function toRecord(row) {
  return {
    key: row.parkCode,
    title: row.fullName,
    category: 'park_site',
    text: extractProse(row.description),
    textType: 'description',
    lat: Number(row.latitude),
    lng: Number(row.longitude),
    sourceUrl: row.url,
    photos: listPublicDomainPhotos(row.images),
  };
}

export const npsParks = {
  id: 'nps-parks',
  sourceId: 'nps',
  readRecords: async (files) => (await files.readNdjson('nps-api/parks.ndjson.gz')).map(toRecord),
};
