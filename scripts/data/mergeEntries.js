// Combines the entries that describe one place into one, with the best text and all the photos.
import maxBy from 'lodash/maxBy.js';
import uniqBy from 'lodash/uniqBy.js';

import { MAX_PHOTO_COUNT } from '../../domain/marker.js';
import { groupDuplicates } from './findDuplicates.js';
import { addHotSpringWarning } from './text/hotSprings.js';

const TEXT_TYPE_RANKS = { listing: 0, ai_summary: 2, description: 3, inscription: 4 };
// A one-line inscription or description tells less than a full text of any type.
const SHORT_TEXT_RANK = 1;
const SHORT_TEXT_LENGTH = 120;

function getTextRank({ text, textType }) {
  const rank = TEXT_TYPE_RANKS[textType];
  return text.length < SHORT_TEXT_LENGTH ? Math.min(rank, SHORT_TEXT_RANK) : rank;
}

function mergeGroup(group) {
  const bestEntry = maxBy(group, getTextRank);
  const photos = [bestEntry, ...group].flatMap((entry) => entry.photos);
  return {
    ...bestEntry,
    // The first dataset's id, so that it stays the same when a later dataset brings a better text.
    id: group[0].id,
    category: group.some((entry) => entry.category === 'hot_spring') ? 'hot_spring' : bestEntry.category,
    photos: uniqBy(photos, 'url').slice(0, MAX_PHOTO_COUNT),
    isPrivateProperty: group.some((entry) => entry.isPrivateProperty),
  };
}

export function mergeEntries(entries) {
  return groupDuplicates(entries).map(mergeGroup).map(addHotSpringWarning);
}
