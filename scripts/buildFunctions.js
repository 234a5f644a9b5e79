// `npm run build:functions`: bundles functions/ with domain/ into functions/dist/, which Firebase deploys.
import { readFile, rm, writeFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';

import { build } from 'esbuild';

import { assertProductionSources } from './release/bundleSources.js';

const OUTPUT_DIRECTORY = 'functions/dist';

const { dependencies } = JSON.parse(await readFile('functions/package.json', 'utf8'));
await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
const { metafile } = await build({
  entryPoints: { functions: 'functions/index.js' },
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  // Keeps each `await import()` lazy, so that a function loads only the packages that it uses.
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node22',
  // Firebase installs these; everything else is bundled.
  external: Object.keys(dependencies),
  banner: {
    js: "import { createRequire } from 'node:module'; const require = createRequire(import.meta.url);",
  },
  metafile: true,
});
assertProductionSources('functions', Object.keys(metafile.inputs));

// Firebase names each function after its export. Loading the bundle gives the names, and proves that it loads.
const { default: functions } = await import(pathToFileURL(`${OUTPUT_DIRECTORY}/functions.js`));
const functionNames = Object.keys(functions);
await writeFile(
  `${OUTPUT_DIRECTORY}/index.js`,
  `import functions from './functions.js';\n\nexport const { ${functionNames.join(', ')} } = functions;\n`,
);
console.log(`functions: ${functionNames.length} functions in ${OUTPUT_DIRECTORY}/`);
