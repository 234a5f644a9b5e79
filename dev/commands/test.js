// `npm test`: runs Jest, with any arguments, against emulators of its own that hold the sample data.
import { execa } from 'execa';

import { startEmulators } from '../servers/emulators.js';
import { startPreview } from '../servers/metro.js';
import { findChromium } from '../servers/prerequisites.js';
import { deferCleanup, getPortOffset, runCommand } from '../servers/runCommand.js';
import { connectBackend, loadSampleData } from '../servers/sampleBackend.js';

const COMMAND_PORT_OFFSET = 10;
// The Chromium test has its own servers, because it approves whatever is first in the moderation queue.
const BROWSER_TEST_PORT_OFFSET = 15;
const jestArguments = process.argv.slice(2);

async function isBrowserTestSelected() {
  const selectionArguments = jestArguments.filter((argument) => !argument.startsWith('--watch'));
  const { stdout } = await execa('jest', ['--listTests', ...selectionArguments], {
    preferLocal: true,
    reject: false,
  });
  return stdout.includes('__tests__/browser/');
}

runCommand(async () => {
  const portOffset = getPortOffset(COMMAND_PORT_OFFSET);
  const previewPortOffset = getPortOffset(BROWSER_TEST_PORT_OFFSET);
  const needsPreview = await isBrowserTestSelected();
  if (needsPreview) findChromium();

  console.log('Starting the emulators.');
  const backendPortOffsets = needsPreview ? [portOffset, previewPortOffset] : [portOffset];
  await Promise.all([
    ...backendPortOffsets.map((offset) => startEmulators({ portOffset: offset })),
    needsPreview && startPreview({ portOffset: previewPortOffset }),
  ]);
  // In sequence, because the Admin SDK reads the Auth emulator's address from the environment at first use.
  for (const offset of backendPortOffsets) await loadSampleData(connectBackend(offset));

  const jest = execa('jest', jestArguments, {
    env: { PORT_OFFSET: String(portOffset), PREVIEW_PORT_OFFSET: String(previewPortOffset) },
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
  });
  deferCleanup(async () => jest.kill());
  return (await jest).failed ? 1 : 0;
});
