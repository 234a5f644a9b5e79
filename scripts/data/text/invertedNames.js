// Restores the natural order of names written for an index: "Rowe, Nicholas, House".

const TRAILING_PREFIX_PATTERN = /^([^,]+), (The|Old|The Old|Former|Historic|New|Site of)( \(.*\))?$/i;
const SUFFIX_PATTERN = /^(Jr|Sr|II|III|IV|M\.? ?D|Esq)\.?$/;
const SURNAME_PATTERN = /^((van|von|de|del|der|den|la|le|du|st\.|mc|mac|di|ten|ter|vander) )*[^\s\d]+$/i;
// Words that show a part to be a building or a company, and so not a person's given names.
const NON_PERSONAL_PATTERN =
  /\b(House|Home|Homestead|Farm|Farmstead|Ranch|Cabin|Cottage|Mansion|Residence|Estate|Church|Chapel|School|Rectory|Convent|Cemetery|Building|Store|Barn|Mill|Site|District|Company|Railroad|Railway|Station|Depot|Bridge|Library|Inc)\b|\d/;
// "Chicago, Burlington, and Quincy Depot" and "Atchison, Topeka, Santa Fe Railway" are lists.
const LIST_END_PATTERN = /^(and|&) |\b(Railroad|Railway|RR)\b/;

/** "Wheeler", ["John R. and Mary"], "Jr." gives "John R. and Mary Wheeler Jr.". */
function formatPerson(surname, givenNames, suffix) {
  return [givenNames, surname, suffix].filter(Boolean).join(' ');
}

/** "Dove, Arthur--Torr, Helen, Cottage" and "Bohn, Louis and Lee, Gertrude, House" name two people. */
function restoreTwoNames(name) {
  const match = name.match(/^([^\s,]+), ([^,]+?),?( and | & |-+|\/)([^\s,-]+), ([^,]+), ([^,]+)$/);
  if (!match) return null;
  const [, firstSurname, firstGivenNames, conjunction, secondSurname, secondGivenNames, rest] = match;
  if (
    SUFFIX_PATTERN.test(secondGivenNames) ||
    NON_PERSONAL_PATTERN.test(`${firstGivenNames} ${secondGivenNames}`)
  )
    return null;
  return `${firstGivenNames} ${firstSurname}${conjunction.replace(/-+/, '–')}${secondGivenNames} ${secondSurname} ${rest}`;
}

function restoreOneName(name) {
  const parts = name
    .replace(/, (Jr\.|Sr\.),? (and [^,]+),/, ' $2, $1,')
    .replace(/, (and [^,]+,)/, ' $1')
    .split(/, ?(?![^(]*\))/);
  const suffix = parts.slice(1, 3).find((part) => SUFFIX_PATTERN.test(part));
  const [surname, givenNames, ...rest] = parts.filter((part) => part !== suffix);
  if (!givenNames || !SURNAME_PATTERN.test(surname)) return null;

  // "Lowe, Ann House" lacks its second comma.
  const kindIndex = givenNames.search(NON_PERSONAL_PATTERN);
  if (kindIndex === 0)
    return rest.length === 0 && /^House\b/.test(givenNames) ? `${surname} ${givenNames}` : null;
  if (kindIndex > 0) {
    const kind = givenNames.slice(kindIndex);
    if (!/^(House|Home|Farm|Ranch|Cabin|Cottage|Mansion|Residence|Estate|Barn)/.test(kind)) return null;
    return `${formatPerson(surname, givenNames.slice(0, kindIndex).trim(), suffix)} ${[kind, ...rest].join(', ')}`;
  }
  if (rest.length === 0 || LIST_END_PATTERN.test(rest[0])) return null;
  return `${formatPerson(surname, givenNames, suffix)} ${rest.join(', ')}`;
}

export function restoreNameOrder(name) {
  if (TRAILING_PREFIX_PATTERN.test(name)) return name.replace(TRAILING_PREFIX_PATTERN, '$2 $1$3');
  return restoreTwoNames(name) ?? restoreOneName(name) ?? name;
}
