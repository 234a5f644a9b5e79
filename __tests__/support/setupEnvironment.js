// Points the Admin SDK at the emulators and makes property tests repeatable.
import fc from 'fast-check';

process.env.METADATA_SERVER_DETECTION = 'none';
process.env.FIRESTORE_EMULATOR_HOST ??= '127.0.0.1:8080';
process.env.FIREBASE_AUTH_EMULATOR_HOST ??= '127.0.0.1:9099';

fc.configureGlobal({ seed: Number(process.env.TEST_SEED ?? 1856), numRuns: 50 });
