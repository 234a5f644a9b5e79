// `npm run data:build`: turns the source files in DATA_DIRECTORY into the collection and the app's outlines.
import { Option, program } from 'commander';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { formatInteger } from '../domain/format.js';
import { buildCollection } from './data/buildCollection.js';
import { createDataFiles } from './data/dataFiles.js';
import { selectDatasets } from './data/datasets/index.js';
import { NATIVE_LAND_LAYERS } from './data/nativeLands/layers/index.js';
import { OUTPUT_DIRECTORY, writeCollection } from './data/writeCollection.js';
import { createIncludeOption, listExcludedSources } from './unconfirmedSources.js';

const projectDirectory = path.resolve(import.meta.dirname, '..');

async function buildData({ dataDirectory, production, include }) {
  const datasets = selectDatasets(production ? listExcludedSources(include) : []);
  if (!existsSync(dataDirectory)) {
    throw new Error(`DATA_DIRECTORY ${dataDirectory} does not exist. docs/data.md lists the files it needs.`);
  }
  const collection = await buildCollection({
    files: createDataFiles(dataDirectory),
    datasets,
    layers: NATIVE_LAND_LAYERS,
    onProgress: (stepName) => console.log(`${stepName}…`),
  });
  await writeCollection({ projectDirectory, ...collection });

  const { report } = collection;
  console.table(report.datasets, ['readCount', 'rejectedCount', 'mergedCount', 'entryCount']);
  console.log(
    `Wrote ${formatInteger(report.entryCount)} entries, ${formatInteger(report.proseCount)} with source prose, to ${OUTPUT_DIRECTORY}`,
  );
}

program
  .description(`Builds the collection into ${OUTPUT_DIRECTORY}.`)
  .addOption(
    new Option('--data-directory <path>', 'directory of the source files')
      .env('DATA_DIRECTORY')
      .default(path.resolve(projectDirectory, '../shared/data'), '../shared/data'),
  )
  .option('--production', 'leave out the sources whose licence is unconfirmed')
  .addOption(createIncludeOption().implies({ production: true }))
  .action(buildData);

await program.parseAsync().catch((error) => program.error(error.message));
