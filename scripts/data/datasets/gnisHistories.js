// The towns for which the Geographic Names Information System records a history.
import { formatCounty } from '../locator.js';
import { cleanLine } from '../text/cleanText.js';
import { endSentence } from '../text/sentences.js';

// "(AZ-T101/p49)", "(Ricks, 1965, p. 13)", "(q.v.)".
const CITATION_PATTERN = / ?\(([A-Z]{2}-?[A-Z]?\d[^()]*|[^()]*\bpp?\. ?\d[^()]*|q\.v\.?)\)/g;
const PARTICIPLE_PATTERN =
  /^(So |First |Originally |Formerly )?(Incorporated|Founded|Named|Established|Settled|Platted|Organized|Chartered|Renamed|Laid out|Known|Called|Located)\b/i;
// A shorter history is a bare fact, such as "Incorporated in 1868."
const MIN_NARRATIVE_LENGTH = 60;

/** Gives a subject to the note that a history usually begins with. */
function completeFirstSentence(history) {
  return history
    .replace(PARTICIPLE_PATTERN, (words) => `It was ${words.toLowerCase()}`)
    .replace(/^(Became|Was)\b/, (verb) => `It ${verb.toLowerCase()}`)
    .replace(/\bCurrent name adopted\b/, 'Its current name was adopted');
}

function toRecord(place, historyText) {
  const name = place.feature_name.replace(' (historical)', '');
  const kind = name === place.feature_name ? 'is a community' : 'was a community';
  const county = place.county_name && formatCounty(place.county_name, place.state_name);
  const history = cleanLine(historyText.replace(CITATION_PATTERN, ''));
  return {
    key: place.feature_id,
    subjectType: 'settlement',
    title: name,
    category: 'historical_marker',
    text: `${name} ${kind} in ${county ?? place.state_name}. ${endSentence(completeFirstSentence(history))}`,
    textType: history.length < MIN_NARRATIVE_LENGTH ? 'listing' : 'description',
    lat: Number(place.prim_lat_dec),
    lng: Number(place.prim_long_dec),
    region: place.state_name,
    locality: county,
    sourceUrl: `https://edits.nationalmap.gov/apps/gaz-domestic/public/summary/${place.feature_id}`,
    rejectionReason: history.includes(' ') ? null : 'no text',
  };
}

export const gnisHistories = {
  id: 'gnis-histories',
  sourceId: 'gnis',
  async readRecords(files) {
    const options = { transform: (value) => (value === 'NA' ? null : value) };
    const historyRows = await files.readCsv('gnis-populated-places/us_place_history.csv.gz', options);
    const histories = new Map(historyRows.map((row) => [row.feature_id, row.history]));
    const places = await files.readCsv('gnis-populated-places/us_place_names.csv.gz', options);
    return places
      .filter((place) => histories.get(place.feature_id))
      .map((place) => toRecord(place, histories.get(place.feature_id)));
  },
};
