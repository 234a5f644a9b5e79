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

async function startSampleBackend(portOffset) {
  await startEmulators({ portOffset });
  await loadSampleData(connectBackend(portOffset));
}

async function startBrowserTestServers(portOffset) {
  if (!(await isBrowserTestSelected())) return;
  findChromium();
  await Promise.all([startSampleBackend(portOffset), startPreview({ portOffset })]);
}

runCommand(async () => {
  const portOffset = getPortOffset(COMMAND_PORT_OFFSET);
  const previewPortOffset = getPortOffset(BROWSER_TEST_PORT_OFFSET);
  console.log('Starting the emulators.');
  await Promise.all([startSampleBackend(portOffset), startBrowserTestServers(previewPortOffset)]);

  const jest = execa('jest', jestArguments, {
    env: { PORT_OFFSET: String(portOffset), PREVIEW_PORT_OFFSET: String(previewPortOffset) },
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
  });
  deferCleanup(async () => jest.kill());
  return (await jest).failed ? 1 : 0;
});
