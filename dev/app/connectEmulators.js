// The app's Firebase clients, connected to the emulators.
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { initializeFirebase } from '../../src/adapters/firebase/initializeFirebase.js';
import { getPorts, PROJECT_ID } from '../addresses.js';

export function connectEmulators({ host, portOffset, persistence }) {
  const ports = getPorts(portOffset);
  const firebase = initializeFirebase({
    options: { apiKey: 'demo-key', projectId: PROJECT_ID },
    persistence,
  });
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
  return firebase;
}
