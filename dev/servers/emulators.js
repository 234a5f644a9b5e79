// Starts the Auth, Firestore and Functions emulators through the Firebase CLI.
import { mkdir, mkdtemp, readFile, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { watch } from 'chokidar';

import { getPorts, LOOPBACK_HOST, PROJECT_ID } from '../addresses.js';
import { assertPortsFree, findFirebaseCli } from './prerequisites.js';
import { startServer } from './processes.js';
import { CommandError, deferCleanup } from './runCommand.js';

const FUNCTIONS_ENTRY_PATH = 'dev/functions/index.cjs';
const DISCOVERY_TIMEOUT_S = 90;
// The emulator starts a process for each concurrent call, and each would load its own search index.
const MAX_CONCURRENT_CALL_COUNT = 3;

/** The CLI takes ports only from a file, so this writes firebase.dev.json again with them. */
async function writeConfig({ runDirectory, ports, host }) {
  const config = JSON.parse(await readFile('firebase.dev.json', 'utf8'));
  config.firestore.rules = path.resolve(config.firestore.rules);
  config.functions.source = path.relative(runDirectory, config.functions.source);
  Object.assign(config.emulators, {
    auth: { host, port: ports.auth },
    firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
    functions: { host, port: ports.functions },
    hub: { host: LOOPBACK_HOST, port: ports.hub },
    logging: { host: LOOPBACK_HOST, port: ports.logging },
    eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
    tasks: { host: LOOPBACK_HOST, port: ports.tasks },
  });
  await mkdir(runDirectory, { recursive: true });
  await writeFile(path.join(runDirectory, 'firebase.json'), JSON.stringify(config, null, 2));
}

/**
 * @param lanHost This computer's LAN address, to serve a physical phone.
 * @param cliArguments More arguments for `firebase emulators:start`.
 */
export async function startEmulators({ portOffset, lanHost, cliArguments = [] }) {
  const firebaseCliPath = findFirebaseCli();
  const { phone, preview, ...ports } = getPorts(portOffset);
  await assertPortsFree(ports);
  const runDirectory = `build/servers/${portOffset}`;
  const logPath = `${runDirectory}/emulators.log`;
  await writeConfig({ runDirectory, ports, host: lanHost ? '0.0.0.0' : LOOPBACK_HOST });

  // The CLI finds the emulators to export through a file in TMPDIR that is named after the project.
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'wayside-'));
  deferCleanup(() => rm(temporaryDirectory, { recursive: true, force: true }));

  return startServer({
    name: 'The Firebase emulator suite',
    command: firebaseCliPath,
    args: ['emulators:start', '--only=auth,firestore,functions', `--project=${PROJECT_ID}`, ...cliArguments],
    cwd: runDirectory,
    env: {
      FUNCTIONS_BASE_URL: `http://${lanHost ?? LOOPBACK_HOST}:${ports.functions}/${PROJECT_ID}/us-central1`,
      FUNCTIONS_DISCOVERY_TIMEOUT: DISCOVERY_TIMEOUT_S,
      FUNCTIONS_EMULATOR_PARALLEL: MAX_CONCURRENT_CALL_COUNT,
      JAVA_TOOL_OPTIONS: process.env.JAVA_TOOL_OPTIONS ?? '-Xmx3g',
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      TMPDIR: temporaryDirectory,
    },
    logPath,
    isReady(logText) {
      if (!logText.includes('All emulators ready')) return false;
      // The CLI reports success even when the functions fail to load.
      if (!logText.includes('Loaded functions definitions')) {
        throw new CommandError(`The functions failed to load. See ${logPath}.`);
      }
      return true;
    },
  });
}

/** The emulator watches only dev/functions, so this touches its entry when the code behind it changes. */
export function reloadFunctionsOnChange() {
  const watcher = watch(['functions/src', 'domain'], { ignoreInitial: true });
  watcher.on('all', () => utimes(FUNCTIONS_ENTRY_PATH, new Date(), new Date()));
  deferCleanup(() => watcher.close());
}
