// Commemorative plaques in the United Kingdom. Their photos have separate licences and are left out.
import { cleanLine } from '../text/cleanText.js';
import { getPlaqueTitle } from './plaqueTitles.js';

const WEB_ADDRESS_PATTERN = /(For (further|more) information,? (please )?visit:? +)?(https?:\/\/|www\.)\S+/gi;

function toRecord(row) {
  return {
    key: row.id,
    subjectType: 'sign',
    title: getPlaqueTitle(row),
    category: 'historical_marker',
    // The file has two spaces for each line break, so four mark a paragraph.
    text: row.inscription.replace(WEB_ADDRESS_PATTERN, '').split(/ {4,}/).map(cleanLine).join('\n'),
    textType: 'inscription',
    lat: Number(row.latitude),
    lng: Number(row.longitude),
    region: 'United Kingdom',
    locality: row.area,
    sourceUrl: `https://openplaques.org/plaques/${row.id}`,
  };
}

export const openPlaques = {
  id: 'open-plaques',
  sourceId: 'open-plaques',
  async readRecords(files) {
    return (await files.readCsv('open-plaques/open-plaques-United-Kingdom-2025-12-14.csv.gz')).map(toRecord);
  },
};
