// The production entry point. scripts/buildFunctions.js exports each function under its own name.
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createFunctions } from './src/createFunctions.js';
import { createStoreVerifiers, STORE_SECRETS } from './src/entitlements/storeVerifiers.js';

const app = initializeApp();

export default createFunctions({
  firestore: getFirestore(app),
  auth: getAuth(app),
  receiptVerifiers: createStoreVerifiers(process.env),
  receiptSecrets: STORE_SECRETS,
  functionsBaseUrl: `https://us-central1-${process.env.GCLOUD_PROJECT}.cloudfunctions.net`,
});
