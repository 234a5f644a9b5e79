// The first step of `npm run build:release`: refuses to go on without the production variables and outlines.
import { existsSync } from 'node:fs';

import { getNativeLandAssetStatus } from './data/nativeLands/assetFiles.js';
import { listReleaseProblems } from './release/releaseProblems.js';

if (existsSync('.env')) process.loadEnvFile('.env');

const problems = listReleaseProblems({
  variables: process.env,
  nativeLandAssetStatus: await getNativeLandAssetStatus(process.cwd()),
});
for (const problem of problems) console.error(problem);
process.exitCode = problems.length === 0 ? 0 : 1;
