// `npm run data:import`: imports markers from NDJSON, CSV or GeoJSON. See docs/importing.md.
import { program } from 'commander';

import { formatCount, formatInteger } from '../domain/format.js';
import { connectFirebase } from './connectFirebase.js';
import { importFile } from './import/importFile.js';
import { runWithProgressBars } from './import/progressBars.js';
import { readMarkerFile } from './import/readMarkerFile.js';
import { createIncludeOption, listExcludedSources } from './unconfirmedSources.js';

async function printMarkers(filePath, { encoding }) {
  for (const marker of await readMarkerFile(filePath, { encoding })) console.log(JSON.stringify(marker));
}

async function runImport(filePath, { encoding, project, include }) {
  const { firestore, projectId, isEmulator } = connectFirebase({ projectId: project });
  const excludedSources = isEmulator ? [] : listExcludedSources(include);
  console.error(`Importing ${filePath} into ${projectId}${isEmulator ? ' (emulator)' : ''}`);
  const { markerCounts, regionCount, nativeLandCount } = await runWithProgressBars((onProgress) =>
    importFile({ firestore, filePath, encoding, excludedSources, onProgress }),
  );
  console.log(
    `Markers: ${formatInteger(markerCounts.new)} new, ${formatInteger(markerCounts.changed)} changed, ` +
      `${formatInteger(markerCounts.unchanged)} unchanged, ${formatInteger(markerCounts.moderated)} kept as moderated`,
  );
  console.log(
    `Wrote ${formatCount(regionCount, 'region')} and ${formatCount(nativeLandCount, 'native land')}`,
  );
}

program
  .name('npm run data:import --')
  .argument('<file>', 'a .ndjson, .csv or .geojson file')
  .option('--dry-run', 'print the parsed markers as NDJSON; needs no database')
  .option('--encoding <name>', 'text encoding of the file', 'utf-8')
  .option('--project <id>', 'Firebase project (default: GCLOUD_PROJECT, or else the local emulators)')
  .addOption(createIncludeOption())
  .action((filePath, options) =>
    options.dryRun ? printMarkers(filePath, options) : runImport(filePath, options),
  );

try {
  await program.parseAsync();
} catch (error) {
  console.error(`Cannot import ${program.args[0]}: ${error.message}`);
  process.exitCode = 1;
}
