// Creates the Firebase clients. The entry point passes `persistence`, which differs by platform.
import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

export function initializeFirebase({ options, persistence, appName }) {
  // Firestore lite logs the whole request body, with the user's data, when a call fails.
  setLogLevel('silent');
  const app = initializeApp(options, appName);
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
