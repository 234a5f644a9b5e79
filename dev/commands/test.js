// `npm test`: runs Jest, with any arguments, against emulators of its own that hold the sample data.
import { execa } from 'execa';

import { startEmulators } from '../servers/emulators.js';
import { startPreview } from '../servers/metro.js';
import { findChromium } from '../servers/prerequisites.js';
import { getPortOffset, runCommand } from '../servers/runCommand.js';
import { connectBackend, loadSampleData } from '../servers/sampleBackend.js';

const COMMAND_PORT_OFFSET = 10;
const jestArguments = process.argv.slice(2);

async function isBrowserTestSelected() {
  const { stdout } = await execa(
    'jest',
    ['--listTests', ...jestArguments.filter((argument) => !argument.startsWith('--watch'))],
    { preferLocal: true },
  );
  return stdout.includes('__tests__/browser/');
}

runCommand(async () => {
  const portOffset = getPortOffset(COMMAND_PORT_OFFSET);
  const needsPreview = await isBrowserTestSelected();
  if (needsPreview) findChromium();

  console.log('Starting the emulators.');
  await Promise.all([startEmulators({ portOffset }), needsPreview && startPreview({ portOffset })]);
  await loadSampleData(connectBackend(portOffset));

  const { failed } = await execa('jest', jestArguments, {
    env: { PORT_OFFSET: String(portOffset) },
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
  });
  return failed ? 1 : 0;
});
