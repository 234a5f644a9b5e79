// Keeps the fixes that arrived while their tiles were missing, so that they can be checked later.
// A range is an array of consecutive fixes.
import { isSegment } from '../passDetection.js';

/** About 5 km, so that the bounds of a range cover few tiles. */
const MAX_RANGE_FIX_COUNT = 50;

export function addUncheckedStep(ranges, { previousFix, fix }) {
  if (!isSegment(previousFix, fix)) return [...ranges, [fix]];
  const lastRange = ranges.at(-1);
  const isContinuation =
    lastRange?.at(-1).timestampMs === previousFix.timestampMs && lastRange.length < MAX_RANGE_FIX_COUNT;
  return isContinuation ? [...ranges.slice(0, -1), [...lastRange, fix]] : [...ranges, [previousFix, fix]];
}

/** A range that grew while it was being checked stays, and is checked again. */
export function removeRange(ranges, checkedRange) {
  const isChecked = (range) =>
    range.every(({ timestampMs }, index) => timestampMs === checkedRange[index]?.timestampMs);
  return ranges.filter((range) => !isChecked(range));
}

export function isLatestFixUnchecked({ tracking: { uncheckedRanges, recentFixes } }) {
  return (
    uncheckedRanges.length > 0 && uncheckedRanges.at(-1).at(-1).timestampMs === recentFixes.at(-1).timestampMs
  );
}
