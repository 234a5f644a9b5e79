// The adapters that reach the server, built on the clients from `initializeFirebase`.
import { createAuth } from './firebase/auth.js';
import { createCallFunction } from './firebase/callFunction.js';
import { createDatabase } from './firebase/database.js';
import { createMediaStore } from './mediaStore.js';
import { createPushChannel } from './pushChannel.js';

export function createBackendAdapters({ auth, firestore, functions }, deviceAdapters) {
  const { network } = deviceAdapters;
  const database = createDatabase({ firestore, network });
  const callFunction = createCallFunction({ functions, network });
  const firebaseAdapters = {
    auth: createAuth(auth, network),
    database,
    callFunction,
  };
  return {
    ...firebaseAdapters,
    mediaStore: createMediaStore({ ...deviceAdapters, ...firebaseAdapters }),
    pushChannel: createPushChannel({ ...deviceAdapters, ...firebaseAdapters }),
  };
}
