// What the five state marker programmes share.
import { getDataSource } from '../../../domain/dataSources.js';
import { MIN_TEXT_LENGTH } from '../../../domain/marker.js';
import { unwrapLines } from '../text/cleanText.js';

/** @param toFields Returns a row's `key`, `title`, `inscription`, position and any other record fields. */
export function defineStateMarkers({ sourceId, region, toFields }) {
  const listingText = `The ${getDataSource(sourceId).name} records a marker here but does not give its text.`;

  function toRecord(row) {
    const { inscription, ...fields } = toFields(row);
    const text = unwrapLines(inscription ?? '');
    const hasInscription = text.length >= MIN_TEXT_LENGTH;
    return {
      subjectType: 'sign',
      category: 'historical_marker',
      region,
      text: hasInscription ? text : listingText,
      textType: hasInscription ? 'inscription' : 'listing',
      ...fields,
    };
  }

  return {
    id: `${sourceId}-markers`,
    sourceId,
    readRecords: async (files) =>
      (await files.readNdjson(`${sourceId}-markers/markers.ndjson.gz`)).map(toRecord),
  };
}
