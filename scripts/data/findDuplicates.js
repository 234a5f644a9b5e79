// Finds the groups of entries that describe one place.
import { around } from 'geokdbush';
import KDBush from 'kdbush';

import { getDistanceM } from '../../domain/geo.js';
import { normalizeTitle } from '../../domain/titles.js';
import { getNameSimilarity, parsePlaceNames } from './placeNames.js';

const SIMILAR_NAME_RADIUS_M = 250;
// Sources place a large site at its gate, its centre or its address.
const EQUAL_NAME_RADIUS_M = 1500;

function toCandidate(entry, index) {
  return { entry, index, names: parsePlaceNames(entry.title), normalizedTitle: normalizeTitle(entry.title) };
}

/** A missing sign says nothing about the place that it described, so it stays an entry of its own. */
function isMergeable({ subjectType, status }) {
  return subjectType !== 'territory' && (subjectType !== 'sign' || status === 'active');
}

/** One dataset repeats a place only under the same title, and a sign only with the same text too. */
function isRepeatedRow(first, second) {
  if (first.normalizedTitle !== second.normalizedTitle) return false;
  return (
    first.entry.subjectType !== 'sign' ||
    normalizeTitle(first.entry.text) === normalizeTitle(second.entry.text)
  );
}

function canShareGroup(first, second) {
  if (first.entry.datasetId === second.entry.datasetId) return isRepeatedRow(first, second);
  return first.entry.subjectType !== 'sign' || second.entry.subjectType !== 'sign';
}

/** 0 unless the two describe one place; higher is more certain. */
function scorePair(first, second, distanceM) {
  if (!canShareGroup(first, second)) return 0;
  const isClose = distanceM <= SIMILAR_NAME_RADIUS_M;
  // Each extension of a historic district is a row of its own, with its own centre.
  if (first.entry.datasetId === second.entry.datasetId)
    return isClose || first.normalizedTitle.endsWith(' district') ? 1 : 0;
  if (isClose && first.normalizedTitle === second.normalizedTitle) return 2;

  const similarity = getNameSimilarity(first.names, second.names);
  const hasSameNumber =
    first.entry.registerNumber && first.entry.registerNumber === second.entry.registerNumber;
  if (hasSameNumber && (isClose || similarity > 0)) return 1 + similarity;
  // Most things in a town are named after it.
  if ([first, second].some(({ entry }) => entry.subjectType === 'settlement'))
    return similarity === 1 ? 1 : 0;
  return isClose || similarity === 1 ? similarity : 0;
}

function listMatchingPairs(candidates) {
  const spatialIndex = new KDBush(candidates.length);
  for (const { entry } of candidates) spatialIndex.add(entry.lng, entry.lat);
  spatialIndex.finish();

  return candidates.flatMap((first) =>
    around(spatialIndex, first.entry.lng, first.entry.lat, Infinity, EQUAL_NAME_RADIUS_M / 1000)
      .map((candidateIndex) => candidates[candidateIndex])
      .filter((second) => second.index > first.index)
      .map((second) => {
        const distanceM = getDistanceM(first.entry, second.entry);
        return { first, second, distanceM, score: scorePair(first, second, distanceM) };
      })
      .filter(({ score }) => score > 0),
  );
}

/** Every entry is in exactly one group. Groups and their members keep the order of `entries`. */
export function groupDuplicates(entries) {
  const candidates = entries.map(toCandidate);
  const groups = candidates.map((candidate) => [candidate]);
  const pairs = listMatchingPairs(candidates.filter(({ entry }) => isMergeable(entry)));
  pairs.sort((first, second) => second.score - first.score || first.distanceM - second.distanceM);

  for (const { first, second } of pairs) {
    const [firstGroup, secondGroup] = [groups[first.index], groups[second.index]];
    if (firstGroup === secondGroup) continue;
    if (!firstGroup.every((member) => secondGroup.every((other) => canShareGroup(member, other)))) continue;
    const group = [...firstGroup, ...secondGroup].sort((left, right) => left.index - right.index);
    for (const { index } of group) groups[index] = group;
  }
  return [...new Set(groups)].map((group) => group.map(({ entry }) => entry));
}
