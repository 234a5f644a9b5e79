// Finds the scenarios, and captures one in both themes from a single page load.
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { runPreviewSession } from './previewSession.js';

export const OUTPUT_DIRECTORY = 'build/screenshots';
const SCENARIO_DIRECTORY = 'dev/screenshots/scenarios';
const NARROW_VIEWPORT = { width: 320, height: 640 };

export async function loadScenarios() {
  const scenarios = [];
  for (const fileName of await readdir(SCENARIO_DIRECTORY)) {
    const module = await import(pathToFileURL(path.join(SCENARIO_DIRECTORY, fileName)));
    scenarios.push(
      ...module.scenarios.map((scenario) => ({
        ...scenario,
        fileName,
        name: `${scenario.screen}-${scenario.state}`,
      })),
    );
  }
  return scenarios;
}

async function captureThemes({ page }, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.getByTestId(`system-bars-${colorScheme}`).waitFor();
    await page.waitForFunction(() =>
      [...document.images].every((image) => image.complete || image.loading === 'lazy'),
    );
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}-${colorScheme}.png`, animations: 'disabled' });
  }
}

async function assertNoProblems(app, { expectedError }) {
  const problems = [
    ...app.consoleErrors
      .filter((message) => !expectedError?.test(message))
      .map((message) => `Console error: ${message}`),
    ...(await app.listInaccessibleControls()).map((tag) => `Control without a role or name: ${tag}`),
  ];
  if (problems.length > 0) throw new Error([...new Set(problems)].join('\n'));
}

export function captureScenario(environment, scenario) {
  return runPreviewSession(environment, scenario, async (app) => {
    await scenario.run?.(app);
    await app.waitUntilIdle();
    await captureThemes(app, scenario.name);
    if (scenario.hasNarrowVariant) {
      await app.page.setViewportSize(NARROW_VIEWPORT);
      await app.waitUntilIdle();
      await captureThemes(app, `${scenario.name}-320`);
    }
    await assertNoProblems(app, scenario);
  });
}
