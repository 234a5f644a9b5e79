// Runs a server as a child process that writes to a log file.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';

import pWaitFor from 'p-wait-for';

import { CommandError, deferCleanup } from './runCommand.js';

const START_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 250;

/**
 * Resolves once `isReady(logText)` is true. The server stops when the command ends.
 *
 * @returns `{ waitForFailure }`, whose promise rejects when the server exits.
 */
export async function startServer({ name, command, args, cwd, env, logPath, isReady }) {
  mkdirSync(path.dirname(logPath), { recursive: true });
  const logDescriptor = openSync(logPath, 'w');
  // In its own process group, the server receives one SIGINT, from here. A second one aborts a clean stop.
  const server = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    detached: true,
    stdio: ['ignore', logDescriptor, logDescriptor],
  });
  closeSync(logDescriptor);
  const exitPromise = once(server, 'exit');
  deferCleanup(async () => {
    server.kill('SIGINT');
    await exitPromise;
  });

  const exitError = new CommandError(`${name} stopped unexpectedly. See ${logPath}.`);
  await pWaitFor(
    () => {
      if (server.exitCode !== null || server.signalCode !== null) throw exitError;
      return isReady(readFileSync(logPath, 'utf8'));
    },
    {
      interval: POLL_INTERVAL_MS,
      timeout: {
        milliseconds: START_TIMEOUT_MS,
        message: new CommandError(`${name} did not start within ${START_TIMEOUT_MS} ms. See ${logPath}.`),
      },
    },
  );
  return { waitForFailure: () => exitPromise.then(() => Promise.reject(exitError)) };
}
