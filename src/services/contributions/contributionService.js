// A member's drafts, and the records of what they have sent.
import { createDrafts } from './drafts.js';
import { createOwnRecords } from './ownRecords.js';

export function createContributionService(dependencies) {
  return { ...createDrafts(dependencies), ...createOwnRecords(dependencies) };
}
