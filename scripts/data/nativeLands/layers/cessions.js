// The land cessions of 1784-1894 that Royce mapped, named after the present-day nations linked to each.
import escapeRegExp from 'lodash/escapeRegExp.js';
import uniq from 'lodash/uniq.js';

import { REGIONS } from '../../../../domain/regions.js';
import { formatList } from '../../text/sentences.js';
import { getPresentDayName } from '../nationNames.js';

const MAX_NAMES_LENGTH = 80;
const STATE_NAMES = REGIONS.map(({ name }) => escapeRegExp(name)).join('|');
const TRAILING_STATES_PATTERN = new RegExp(`, (${STATE_NAMES})(,?( and| &)? (${STATE_NAMES}))*$`);
// "Confederated Tribes of the Colville Reservation" has no name without its reservation.
const RESERVATION_PATTERN = /(?<!Confederated Tribes) of (the )?((?! of ).)*\bReservations?\b.*$/;
const LABEL_QUALIFIER_PATTERN = /(,| \(| (of|in|residing|tribes?|bands?|nation|Indians)\b).*$/;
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
    .replace(/^The | \((formerly|previously).*$/gi, '')
    .replace(TRAILING_STATES_PATTERN, '')
    .replace(RESERVATION_PATTERN, '');
}

function takeFittingNames(names) {
  return names.filter(
    (_, index) => index === 0 || names.slice(0, index + 1).join(', ').length <= MAX_NAMES_LENGTH,
  );
}

function formatPartialList(names, totalCount) {
  const shownNames = takeFittingNames(names);
  return formatList(shownNames.length < totalCount ? [...shownNames, 'others'] : shownNames);
}

/**
 * Where the nations are too many for a title, the first few by alphabet would mislead. The title then gives
 * the peoples of the record whose names those nations carry today: "Ottawa and Potawatomi (12 nations)".
 */
function getCessionName(nationNames, labels) {
  if (nationNames.length === 0) return formatPartialList(labels.map(getPresentDayName), labels.length);
  if (takeFittingNames(nationNames).length === nationNames.length) return formatList(nationNames);

  const peoples = uniq(labels.map((label) => label.replace(LABEL_QUALIFIER_PATTERN, '')));
  const isCarriedToday = (people) =>
    [people, getPresentDayName(people)].some((name) => nationNames.join().includes(name));
  const carriedNames = peoples.filter(isCarriedToday).map(getPresentDayName);
  if (carriedNames.length === 0) return formatPartialList(nationNames, nationNames.length);
  return `${formatPartialList(carriedNames, peoples.length)} (${nationNames.length} nations)`;
}

function toFields({ n: number, t: labelsText, p: nationsText, d: date }) {
  const labels = splitNames(labelsText);
  const nationNames = uniq(splitNames(nationsText).map(shortenLegalName));
  const name = getCessionName(nationNames, labels);
  return {
    key: number,
    type: 'cession',
    name,
    markerTitle: `Cession ${number}: ${name}`,
    summary: [
      nationNames.length > 0 &&
        `The U.S. Forest Service links this cession to today’s ${formatList(nationNames)}.`,
      `It is area ${number} in an 1899 federal schedule, under the date ${dateFormat.format(new Date(date))}.`,
      `In the wording of its time, that record names ${formatList(labels.map((label) => `“${label}”`))}.`,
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
