// The Admin SDK connection that every operator command shares.
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

const DEFAULT_PROJECT_ID = 'demo-wayside';

/**
 * A project id that starts with `demo-` exists only in the emulators, by Firebase's convention. Any other
 * project is reached with Application Default Credentials, unless an emulator host variable is set.
 */
export function connectFirebase({ projectId = process.env.GCLOUD_PROJECT ?? DEFAULT_PROJECT_ID } = {}) {
  const emulatorHost = process.env.FIRESTORE_EMULATOR_HOST || process.env.FIREBASE_AUTH_EMULATOR_HOST;
  const isEmulator = projectId.startsWith('demo-') || Boolean(emulatorHost);
  if (isEmulator) {
    // Both hosts are set together, so that no command writes to an emulator and a real project at once.
    process.env.FIRESTORE_EMULATOR_HOST ||= '127.0.0.1:8080';
    process.env.FIREBASE_AUTH_EMULATOR_HOST ||= '127.0.0.1:9099';
    process.env.METADATA_SERVER_DETECTION = 'none';
  }
  const app = initializeApp({ projectId }, projectId);
  return { firestore: getFirestore(app), auth: getAuth(app), projectId, isEmulator };
}
