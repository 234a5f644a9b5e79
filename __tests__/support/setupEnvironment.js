// Points the Admin SDK at the emulators and makes property tests repeatable.
import fc from 'fast-check';

import { getEmulatorVariables } from '../../dev/addresses.js';

Object.assign(process.env, getEmulatorVariables(Number(process.env.PORT_OFFSET ?? 0)));

fc.configureGlobal({ seed: Number(process.env.TEST_SEED ?? 1856), numRuns: 50 });
