// Restores the natural order of names written for an index: "Rowe, Nicholas, House".

const TRAILING_PREFIX_PATTERN =
  /^(.+?), (The|Old|The Old|Former|Historic|New|(?:The )?(?:Site|Town|Townsite) of)(?:,?( \(.*\)| and .*| Historic District))?$/i;
const SUFFIX_PATTERN = /,? (Jr\.?|Sr\.?|II|III|IV|M\.D\.|Esq\.)(?=,| and )/;
const HONORIFIC = '(?:Dr|Gen|Col|Capt|Rev|Gov|Judge|Maj|Mrs)\\.?';
// "Lovell, Ellen, M., House" and "Godfrey, Gen., Edward, House" have a comma inside the given names.
const INNER_COMMA_PATTERN = new RegExp(
  `(?<=,.*),(?= [A-Z]\\.,| and [^,]+,)|(?<=, ${HONORIFIC}),(?=[^,]+,)`,
  'g',
);
// "Kerr, Thomas R., Dr., House".
const LATE_HONORIFIC_PATTERN = new RegExp(`, ([^,]+), (${HONORIFIC}),`);
// "Avery, B. F., and Sons Factory". With no initial, as in "Wilson, Orme, and Company", these are partners.
const FIRM_PATTERN =
  /^([^\s,]+), ([^,]*[A-Z]\.|[^,]+(?=, (?:and|&) Son)),? ((?:and|&) (?:Sons?|Co|Company|Bros?|Brothers)\b.*)$/;
const SURNAME_PATTERN =
  /^((van|von|de|del|der|den|la|le|du|st\.|mc|mac|di|ten|ter|vander) )*[^\s\d]+( y \S+)?$/i;
const DWELLINGS =
  'Houses?|Home|Homestead|Farm|Farmstead|Farmhouse|Ranch|Cabin|Cottage|Mansion|Residence|Estate|Barn';
const DWELLING_PATTERN = new RegExp(`\\b(${DWELLINGS})\\b`);
// Words that show a part to be a building or a company, and so not a person's name.
const NON_PERSONAL_PATTERN = new RegExp(
  `\\b(${DWELLINGS}|Church|Chapel|School|Rectory|Convent|Cemetery|Building|Store|Mill|Site|District|Railroad|Railway|Station|Depot|Bridge|Library|Inc)\\b|\\d`,
);
// "Chicago, Burlington, and Quincy Depot" and "Atchison, Topeka, Santa Fe Railway" are lists.
const LIST_END_PATTERN = /^(and|&) |\b(Railroad|Railway|RR|Pacific|Santa Fe|St\. (Paul|Louis))\b/;
// "White, Munger and Company" lists partners.
const PARTNERS_PATTERN = /^[^\s.]+ (and|&) Co/;
const STRAY_COMMA_PATTERN = new RegExp(`,(?= (${DWELLINGS}|Building|Store|Hotel|Apartments)$)`);

/** "Dove, Arthur--Torr, Helen, Cottage" and "Walker, J. A., House and Rogers, R. B., House". */
function restoreTwoNames(name) {
  const match = name.match(
    /^([^\s,]+), ([^,]+?)(?:, (\w+))?,?( and | & |-+|\/)([^\s,-]+), ([^,]+), ([^,]+)$/,
  );
  if (!match) return null;
  const [, firstSurname, firstGivenNames, firstKind, conjunction, secondSurname, secondGivenNames, kind] =
    match;
  if (SUFFIX_PATTERN.test(name) || NON_PERSONAL_PATTERN.test(`${firstGivenNames} ${secondGivenNames}`))
    return null;
  const firstName = [firstGivenNames, firstSurname, firstKind].filter(Boolean).join(' ');
  return `${firstName}${conjunction.replace(/-+/, '–')}${secondGivenNames} ${secondSurname} ${kind}`;
}

/** Splits into surname, given names and the rest, supplying the comma that "Lowe, Ann House" lacks. */
function splitName(name) {
  const [surname, secondPart = '', ...otherParts] = name
    .replace(LATE_HONORIFIC_PATTERN, ', $2 $1,')
    .replace(INNER_COMMA_PATTERN, '')
    .split(/, ?(?![^(]*\))/);
  const kindIndex = secondPart.search(DWELLING_PATTERN);
  if (kindIndex <= 0) return { surname, givenNames: secondPart, kind: otherParts.join(', ') };
  return {
    surname,
    givenNames: secondPart.slice(0, kindIndex).trim(),
    kind: [secondPart.slice(kindIndex), ...otherParts].join(', '),
  };
}

function restoreOneName(name) {
  if (FIRM_PATTERN.test(name)) return name.replace(FIRM_PATTERN, '$2 $1 $3');
  const suffix = name.match(SUFFIX_PATTERN)?.[1];
  const { surname, givenNames, kind } = splitName(name.replace(SUFFIX_PATTERN, ''));
  const hasLongSurname = name.endsWith(', House') && !NON_PERSONAL_PATTERN.test(surname);
  const isPerson =
    (SURNAME_PATTERN.test(surname) || hasLongSurname) &&
    !NON_PERSONAL_PATTERN.test(givenNames) &&
    !PARTNERS_PATTERN.test(givenNames);
  if (!kind || !isPerson || LIST_END_PATTERN.test(kind)) return null;
  return [givenNames, surname, suffix, kind].filter(Boolean).join(' ');
}

export function restoreNameOrder(name) {
  const [, mainName = name, prefix, remainder = ''] = name.match(TRAILING_PREFIX_PATTERN) ?? [];
  const restoredName = restoreTwoNames(mainName) ?? restoreOneName(mainName) ?? mainName;
  return [prefix, restoredName.replace(STRAY_COMMA_PATTERN, '')].filter(Boolean).join(' ') + remainder;
}
