// Checks for the programs and ports that a command needs, so that a missing one is reported in one line.
import { once } from 'node:events';
import { createServer } from 'node:net';

import which from 'which';

import { LOOPBACK_HOST } from '../addresses.js';
import { CommandError } from './runCommand.js';

// The headless shell opens a page with half the CPU time of the full browser.
const CHROMIUM_COMMANDS = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findProgram(commands, missingMessage) {
  const programPath = commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!programPath) throw new CommandError(missingMessage);
  return programPath;
}

export function findFirebaseCli() {
  findProgram(['java'], 'Java is not on PATH. The Firestore emulator needs a Java runtime.');
  return findProgram(
    ['firebase'],
    'The Firebase CLI is not on PATH. Install it with "npm install --global firebase-tools@14".',
  );
}

export function findChromium() {
  return findProgram(
    process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS,
    'Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its executable.',
  );
}

/** @param ports Port numbers by server name. */
export async function assertPortsFree(ports) {
  for (const [name, port] of Object.entries(ports)) {
    const server = createServer().listen(port, LOOPBACK_HOST);
    try {
      await once(server, 'listening');
    } catch (error) {
      if (error.code !== 'EADDRINUSE') throw error;
      throw new CommandError(
        `Port ${port} (${name}) is in use. Stop its process, or shift every port with PORT_OFFSET=1000.`,
      );
    }
    await once(server.close(), 'close');
  }
}
