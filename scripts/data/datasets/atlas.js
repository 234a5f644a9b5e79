// Lost & Hidden Atlas: stories that a language model wrote, with links to freely licensed photos.
import { cleanText } from '../text/cleanText.js';
import { removeSentences } from '../text/sentences.js';

// The model's notes on its own research: "What stands there now was not checked."
const RESEARCH_NOTE =
  '\\b((was|were|has|have) not (been )?(checked|read|found|confirmed|verified|looked up|researched)|not checked|not (found|opened|reconciled|settled) here|(sources?|pages?) read)\\b';
const RESEARCH_CLAUSE_PATTERN = new RegExp(
  `; [^.;]*${RESEARCH_NOTE}[^.;]*| \\([^()]*not (checked|read)[^()]*\\)`,
  'g',
);
const RESEARCH_SENTENCE_PATTERN = new RegExp(RESEARCH_NOTE);

/** Wikimedia's author field can hold wiki markup: a template, a link or a user page's name. */
function cleanAuthor(credit) {
  return (credit ?? '')
    .replace(/\[https?:\S+ (.*?)\]/g, '$1')
    .replace(/\{\{.*\}\}|\b(\w+:)?User:|\ufffd/g, '')
    .trim();
}

function toPhoto({ url, credit, license }) {
  // The query holds only tracking parameters.
  return { url: url.split('?')[0], credit: [cleanAuthor(credit), license].filter(Boolean).join(', ') };
}

function toRecord(row, photoRow) {
  const linkUrls = (row.links ?? []).map(([, url]) => url);
  return {
    key: row.id,
    registerNumber: linkUrls.join(' ').match(/nps\.gov\/\S*?(?:NRIS|NRHP)\/(\d{8,9})/)?.[1],
    subjectType: row.cat === 'town' ? 'settlement' : 'place',
    title: row.name,
    category: 'historical_marker',
    text: removeSentences(
      cleanText(row.story).replace(RESEARCH_CLAUSE_PATTERN, ''),
      RESEARCH_SENTENCE_PATTERN,
    ),
    textType: 'ai_summary',
    lat: row.lat,
    lng: row.lon,
    region: row.region,
    locality: row.town,
    photos: photoRow ? [toPhoto(photoRow)] : [],
    status: row.st === 'gone' ? 'removed' : 'active',
    isPrivateProperty: row.acc === 'ask',
    rejectionReason: row.conf === 'lead' ? 'unverified lead' : null,
  };
}

export const atlas = {
  id: 'lost-and-hidden-atlas',
  sourceId: 'lost-and-hidden-atlas',
  async readRecords(files) {
    const photoRows = await files.readNdjson('lost-and-hidden-atlas/photo-links.ndjson.gz');
    const photosById = new Map(photoRows.map((row) => [row.id, row]));
    const rows = await files.readNdjson('lost-and-hidden-atlas/sites.ndjson.gz');
    return rows.map((row) => toRecord(row, photosById.get(row.id)));
  },
};
