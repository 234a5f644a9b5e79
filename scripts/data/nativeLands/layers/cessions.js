// The land cessions of 1784-1894 that Royce mapped, named after the present-day nations linked to each.
import uniq from 'lodash/uniq.js';

import { formatCount } from '../../../../domain/format.js';
import { formatList } from '../../text/sentences.js';

const MAX_NAMES_LENGTH = 75;
const dateFormat = new Intl.DateTimeFormat('en-US', { dateStyle: 'long', timeZone: 'UTC' });

function splitNames(names) {
  return names
    .split(';')
    .map((name) => name.replace(/\[.*?\]/, '').trim())
    .filter(Boolean);
}

/** "Zuni Tribe of the Zuni Reservation, New Mexico" becomes "Zuni Tribe". */
function shortenLegalName(name) {
  return name
    .replace(/ \((formerly|previously).*$/i, '')
    .replace(/ of (the )?((?! of ).)*\bReservations?\b.*$/, '')
    .replace(/, [^,]+$/, '');
}

/** As many names as fit a title, then a count of the rest. */
function summarizeNames(names) {
  const shownNames = names.filter(
    (_, index) => index === 0 || names.slice(0, index + 1).join(', ').length <= MAX_NAMES_LENGTH,
  );
  const otherCount = names.length - shownNames.length;
  return formatList(otherCount > 0 ? [...shownNames, formatCount(otherCount, 'other nation')] : shownNames);
}

function toFields({ n: number, t: historicalText, p: presentDayText, d: date }) {
  const historicalNames = splitNames(historicalText);
  const presentDayNames = uniq(splitNames(presentDayText).map(shortenLegalName));
  const name = summarizeNames(presentDayNames.length > 0 ? presentDayNames : historicalNames);
  return {
    key: number,
    type: 'cession',
    name,
    markerTitle: `Cession ${number}: ${name}`,
    summary: [
      presentDayNames.length > 0 &&
        `The U.S. Forest Service links this cession to today’s ${formatList(presentDayNames)}.`,
      `It is area ${number} in an 1899 federal schedule of land cessions, under the date ${dateFormat.format(new Date(date))}.`,
      `In the wording of its time, that record names ${formatList(historicalNames.map((label) => `“${label}”`))}.`,
    ]
      .filter(Boolean)
      .join(' '),
  };
}

export const cessions = {
  sourceId: 'royce-cessions',
  path: 'native-land-cessions/royce-cessions.geojson.gz',
  maxToleranceM: 500,
  toFields,
};
