// The adapters that reach the server, built on the clients from `initializeFirebase`.
import { createCallFunction } from './firebase/callFunction.js';
import { createDatabase } from './firebase/database.js';

export function createBackendAdapters({ auth, firestore, functions }, deviceAdapters) {
  const { network } = deviceAdapters;
  const database = createDatabase({ firestore, network });
  const callFunction = createCallFunction({ functions, network });
  const firebaseAdapters = {
    database,
    callFunction,
  };
  return {
    ...firebaseAdapters,
  };
}
