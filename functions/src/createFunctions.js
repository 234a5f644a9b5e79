// Every Cloud Function, by name. The entry point passes `{ firestore, auth, receiptVerifiers }`.
import { createAccountFunctions } from './accounts/index.js';
import { createCollectionFunctions } from './collection/index.js';
import { createContributionFunctions } from './contributions/index.js';
import { createEntitlementFunctions } from './entitlements/index.js';
import { createGeographyFunctions } from './geography/index.js';
import { createHistoryFunctions } from './history/index.js';

export function createFunctions(dependencies) {
  return {
    ...createGeographyFunctions(dependencies),
    ...createCollectionFunctions(dependencies),
    ...createAccountFunctions(dependencies),
    ...createEntitlementFunctions(dependencies),
    ...createHistoryFunctions(dependencies),
    ...createContributionFunctions(dependencies),
  };
}
