// What each type of native land outline means, and how the outlines at one position are listed.

/** In listing order: the present day comes before historical records. */
export const NATIVE_LAND_TYPES = {
  present_day_land: {
    label: 'Present-day land',
    explanation:
      'This is land reserved for or held by an Indigenous nation or community today. Traditional homelands usually reach far beyond it.',
  },
  statistical_area: {
    label: 'Present-day community',
    explanation:
      'The U.S. Census Bureau uses this area to report on an Indigenous nation or community today. It does not define land ownership or jurisdiction.',
  },
  cession: {
    label: 'Land cession',
    explanation:
      'A cession is the United States’ record of land it obtained from Native nations, often under pressure or by force. The nations named may not agree with that record, and others may also have ties to this land.',
  },
  treaty: {
    label: 'Treaty area',
    explanation:
      'This is the area of a treaty or agreement between Indigenous nations and the Crown, as the Government of Canada maps it. The nations may understand its extent and meaning differently.',
  },
  land_claim: {
    label: 'Established land claim',
    explanation:
      'The Indian Claims Commission, which heard claims against the United States from 1946 to 1978, recognized this as the land of the people named. Its findings leave out much land that nations shared.',
  },
  language_area: {
    label: 'Language area',
    explanation:
      'This is roughly where the language was spoken around the time of first contact with Europeans. One language can belong to several nations, and homelands overlapped and changed over time.',
  },
};

export const NATIVE_LAND_DISCLAIMER =
  'Outlines are approximate and are not legal boundaries. The records are incomplete, and each nation is the authority on its own land and history.';

const TYPE_ORDER = Object.keys(NATIVE_LAND_TYPES);
// Words that say what kind of entity or area a name denotes, and not which nation.
const GENERIC_WORDS = new Set(
  'and area band bands community indian indians land nation nations of off reservation statistical the tribal tribe tribes trust'.split(
    ' ',
  ),
);

/** @param summary What the source says about this one area, or an empty string. */
export function buildNativeLandDescription({ type, summary }) {
  return [summary, NATIVE_LAND_TYPES[type].explanation].filter(Boolean).join('\n\n');
}

function listNationWords(name) {
  return name
    .toLowerCase()
    .split(/[\s,;()/&-]+/)
    .filter((word) => word && !GENERIC_WORDS.has(word));
}

function isNamedBy(land, otherLand) {
  const otherWords = listNationWords(otherLand.name);
  return listNationWords(land.name).every((word) => otherWords.includes(word));
}

/** Sorts by type, and drops a land whose nations an earlier land already names. */
export function listDistinctLands(lands) {
  const sortedLands = [...lands].sort(
    (first, second) =>
      TYPE_ORDER.indexOf(first.type) - TYPE_ORDER.indexOf(second.type) ||
      second.name.length - first.name.length,
  );
  return sortedLands.filter(
    (land, index) => !sortedLands.slice(0, index).some((earlier) => isNamedBy(land, earlier)),
  );
}
