// Where the development servers listen. One offset shifts every port, so that several sets can run at once.

export const PROJECT_ID = 'demo-wayside';
export const LOOPBACK_HOST = '127.0.0.1';

export const BASE_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  phone: 8081,
  preview: 8082,
  // The Firebase CLI opens these for itself.
  hub: 4400,
  logging: 4500,
  firestoreWebSocket: 9150,
  eventarc: 9299,
  tasks: 9499,
};

export function getPorts(portOffset) {
  return Object.fromEntries(Object.entries(BASE_PORTS).map(([name, port]) => [name, port + portOffset]));
}

/** The variables that point the Admin SDK at the emulators and keep it from looking for credentials. */
export function getEmulatorVariables(portOffset) {
  const ports = getPorts(portOffset);
  return {
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}
