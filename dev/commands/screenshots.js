// `npm run screenshots`: captures every scenario of dev/screenshots/scenarios/ on the sample data.
import { rm } from 'node:fs/promises';

import { program } from 'commander';
import pLimit from 'p-limit';

import { captureScenario, loadScenarios, OUTPUT_DIRECTORY } from '../screenshots/captureScenario.js';
import { launchChromium } from '../screenshots/chromium.js';
import { startEmulators } from '../servers/emulators.js';
import { startPreview } from '../servers/metro.js';
import { CommandError, deferCleanup, getPortOffset, runCommand } from '../servers/runCommand.js';
import { connectBackend, loadSampleData } from '../servers/sampleBackend.js';

const COMMAND_PORT_OFFSET = 20;

program
  .name('npm run screenshots --')
  .argument('[filters...]', 'the start of <screen>-<state>, or the name of a scenario file')
  .option('--reuse', 'use the servers of a running "npm run dev -- --sample"')
  .option('--concurrency <count>', 'scenarios to capture at once', Number, 2)
  .parse();

async function selectScenarios(filters) {
  const isSelected = ({ name, fileName }) =>
    filters.length === 0 || filters.some((filter) => name.startsWith(filter) || fileName === filter);
  const scenarios = (await loadScenarios()).filter(isSelected);
  if (scenarios.length === 0) throw new CommandError(`No scenario matches ${filters.join(' or ')}.`);
  return scenarios;
}

async function startEnvironment({ reuse }) {
  const browser = await launchChromium();
  deferCleanup(() => browser.close());
  const portOffset = getPortOffset(reuse ? 0 : COMMAND_PORT_OFFSET);
  const backend = connectBackend(portOffset);
  if (!reuse) {
    await Promise.all([startEmulators({ portOffset }), startPreview({ portOffset })]);
    await loadSampleData(backend);
  }
  return { browser, backend, portOffset };
}

runCommand(async () => {
  const scenarios = await selectScenarios(program.args);
  const environment = await startEnvironment(program.opts());
  if (program.args.length === 0) await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });

  let failureCount = 0;
  await pLimit(program.opts().concurrency).map(scenarios, async (scenario) => {
    try {
      await captureScenario(environment, scenario);
      console.log(`ok    ${scenario.name}`);
    } catch (error) {
      failureCount += 1;
      console.error(`FAIL  ${scenario.name}\n${error.message.replace(/^/gm, '      ')}`);
    }
  });
  console.log(
    `${scenarios.length - failureCount} of ${scenarios.length} scenarios passed. See ${OUTPUT_DIRECTORY}/.`,
  );
  return failureCount === 0 ? 0 : 1;
});
