// Formats a visited count against its total.
import { formatInteger } from '../../../domain/format.js';

/** "171 of 15,204", or "171 visited" while `totalCount` is unknown. */
export function formatProgress({ visitedCount, totalCount }) {
  const visitedText = formatInteger(visitedCount);
  return totalCount === null ? `${visitedText} visited` : `${visitedText} of ${formatInteger(totalCount)}`;
}
