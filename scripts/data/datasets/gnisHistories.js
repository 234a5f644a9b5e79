// The towns for which the Geographic Names Information System records a history.
import mapValues from 'lodash/mapValues.js';
import upperFirst from 'lodash/upperFirst.js';

import { formatCounty } from '../locator.js';
import { cleanLine } from '../text/cleanText.js';
import { endSentence, removeSentences } from '../text/sentences.js';

// "(AZ-T101/p49)", "(Ricks, 1965, p. 13)", "(q.v.)".
const CITATION_PATTERN =
  / ?\(([A-Z]{2}-?[A-Z]?\d[^()]*|[^()]*\bpp?\. ?\d[^()]*|[A-Z][A-Za-z-]+,? \d{4}|q\.v\.?|USGS|USC&GS)\)/g;
// Notes between the database's editors: a source code, a packed coordinate, a cross-reference.
const EDITORIAL_PATTERN = /\b[A-Z]{2}-[TM]\d|\d{6}N\d{7}W|https?:|www\.|\b(GNIS|FIPS)\b|(^|\. )See /;
const PARTICIPLE_PATTERN =
  /^(So |First |Originally |Formerly )?(Incorporated|Founded|Named|Established|Settled|Platted|Organized|Chartered|Renamed|Laid out|Known|Called|Located|Inundated|Annexed|Destroyed|Built)\b/i;
// A shorter history is a bare fact, such as "Incorporated in 1868."
const MIN_NARRATIVE_LENGTH = 60;

/** Gives a subject to the note that a history usually begins with. */
function completeFirstSentence(history) {
  return upperFirst(history)
    .replace(/\bppl\b/g, 'place')
    .replace(PARTICIPLE_PATTERN, (words) => `It was ${words.toLowerCase()}`)
    .replace(/^(Became|Was)\b/, (verb) => `It ${verb.toLowerCase()}`)
    .replace(/^Name (changed|derived|published|reported)\b/, 'Its name was $1')
    .replace(/^Post office (established|opened)\b/i, 'A post office was $1')
    .replace(/\bCurrent name adopted\b/, 'Its current name was adopted');
}

function toRecord(place, historyText) {
  const name = place.feature_name.replace(' (historical)', '');
  const isFormer =
    name !== place.feature_name ||
    /^(former|site of)\b|\b(abandoned|ghost town|inundated)\b/i.test(historyText);
  const kind = isFormer ? 'is a historical place' : 'is a community';
  const county = formatCounty(place.county_name, place.state_name);
  const history = removeSentences(cleanLine(historyText.replace(CITATION_PATTERN, '')), EDITORIAL_PATTERN);
  const introduction = history.startsWith(`${name} was `)
    ? ''
    : `${name} ${kind} in ${county ?? place.state_name}. `;
  return {
    key: place.feature_id,
    subjectType: 'settlement',
    title: name,
    category: 'historical_marker',
    text: introduction + endSentence(completeFirstSentence(history)),
    textType: history.length < MIN_NARRATIVE_LENGTH ? 'listing' : 'description',
    lat: Number(place.prim_lat_dec),
    lng: Number(place.prim_long_dec),
    region: place.state_name,
    locality: county,
    sourceUrl: `https://edits.nationalmap.gov/apps/gaz-domestic/public/summary/${place.feature_id}`,
    rejectionReason: history.includes(' ') ? null : 'no text',
  };
}

async function readTable(files, fileName) {
  const rows = await files.readCsv(`gnis-populated-places/${fileName}`);
  return rows.map((row) => mapValues(row, (value) => (value === 'NA' ? null : value)));
}

export const gnisHistories = {
  id: 'gnis-histories',
  sourceId: 'gnis',
  async readRecords(files) {
    const historyRows = await readTable(files, 'us_place_history.csv.gz');
    const histories = new Map(historyRows.map((row) => [row.feature_id, row.history]));
    return (await readTable(files, 'us_place_names.csv.gz'))
      .filter((place) => histories.get(place.feature_id))
      .map((place) => toRecord(place, histories.get(place.feature_id)));
  },
};
