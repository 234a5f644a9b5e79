// `npm run dev`: starts the emulators with data and test logins, and serves the phone entry and the preview.
import { mkdir } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import { program } from 'commander';

import { getPorts, LOOPBACK_HOST } from '../addresses.js';
import { selectCollection } from '../servers/devCollections.js';
import { reloadFunctionsOnChange, startEmulators } from '../servers/emulators.js';
import { startPhoneServer, startPreview } from '../servers/metro.js';
import { assertPortsFree, findFirebaseCli } from '../servers/prerequisites.js';
import { CommandError, deferCleanup, getPortOffset, runCommand } from '../servers/runCommand.js';
import { connectBackend } from '../servers/sampleBackend.js';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins.js';

const options = program
  .name('npm run dev --')
  .option('--lan [address]', 'serve a physical phone on the local network')
  .option('--sample', 'load the sample data although the data directory exists')
  .parse()
  .opts();

function findLanHost() {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanHost = addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (!lanHost) throw new CommandError('--lan needs a network connection with an IPv4 address.');
  return lanHost;
}

function printInstructions({ portOffset, lanHost }) {
  const ports = getPorts(portOffset);
  console.log(`
Wayside is ready after ${Math.round(process.uptime())} s.

  Preview  http://${LOOPBACK_HOST}:${ports.preview}
  Phone    http://${lanHost ?? LOOPBACK_HOST}:${ports.phone} in a development build (docs/development.md)
  Logins   ${TEST_LOGINS.map(({ email }) => email).join(', ')}
  Password ${TEST_PASSWORD}
  Logs     build/servers/${portOffset}/

Press Ctrl-C to stop.`);
}

runCommand(async () => {
  const portOffset = getPortOffset(0);
  const lanHost = options.lan === true ? findLanHost() : options.lan;
  findFirebaseCli();
  await assertPortsFree(getPorts(portOffset));

  const collection = selectCollection({ isSampleRequested: options.sample });
  await collection.prepare();
  const exportDirectory = path.resolve('build/emulator-data', collection.name);
  await mkdir(exportDirectory, { recursive: true });

  console.log('Starting the emulators and Metro.');
  const servers = await Promise.all([
    startEmulators({
      portOffset,
      lanHost,
      cliArguments: [`--import=${exportDirectory}`, '--export-on-exit'],
    }),
    startPhoneServer({ portOffset, lanHost }),
    startPreview({ portOffset }),
  ]);
  reloadFunctionsOnChange();
  deferCleanup(async () => console.log('\nSaving the data and stopping the servers.'));
  await collection.load(connectBackend(portOffset));

  printInstructions({ portOffset, lanHost });
  await Promise.race(servers.map((server) => server.waitForFailure()));
});
