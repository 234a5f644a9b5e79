// Runs a command that starts servers, and stops them when it ends, fails or is interrupted.
import { constants } from 'node:os';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const cleanupFunctions = [];

/** A failure that the developer can fix. It is printed as one line, without a stack trace. */
export class CommandError extends Error {}

export function deferCleanup(cleanUp) {
  cleanupFunctions.push(cleanUp);
}

/** `commandOffset` keeps the commands apart; PORT_OFFSET shifts all of them. */
export function getPortOffset(commandOffset) {
  const portOffset = Number(process.env.PORT_OFFSET ?? 0);
  if (!Number.isInteger(portOffset) || portOffset < 0) {
    throw new CommandError(`PORT_OFFSET must be a non-negative integer, received ${process.env.PORT_OFFSET}`);
  }
  return portOffset + commandOffset;
}

function waitForStopSignal() {
  return new Promise((resolve) => {
    for (const signal of STOP_SIGNALS) process.on(signal, () => resolve(128 + constants.signals[signal]));
  });
}

/** @param run Resolves to the exit code. */
export async function runCommand(run) {
  try {
    process.exitCode = await Promise.race([waitForStopSignal(), run()]);
  } catch (error) {
    console.error(error instanceof CommandError ? error.message : error);
    process.exitCode = 1;
  }
  while (cleanupFunctions.length > 0) await cleanupFunctions.pop()().catch(console.error);
  process.exit();
}
