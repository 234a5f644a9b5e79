// `npm run build`: the production bundles for functions, iOS and Android, checked for content and size.
import { readFile, stat } from 'node:fs/promises';

import { execa, execaNode } from 'execa';

import { assertProductionSources } from './release/bundleSources.js';

const OUTPUT_DIRECTORY = 'build/app';
const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 7_000_000;
// React Native ships no Hermes compiler for Linux on Arm.
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

const readJson = async (filePath) => JSON.parse(await readFile(filePath, 'utf8'));

function exportApp() {
  const args = [
    'export',
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    `--output-dir=${OUTPUT_DIRECTORY}`,
    '--source-maps',
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    ...process.argv.slice(2),
  ];
  return execa('expo', args, {
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    preferLocal: true,
    stderr: 'inherit',
  });
}

async function checkBundle(platform, bundlePath) {
  assertProductionSources(platform, (await readJson(`${bundlePath}.map`)).sources);
  const { size } = await stat(bundlePath);
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle must be at most ${MAX_BUNDLE_BYTES} bytes, received ${size}`);
  }
  console.log(`${platform}: ${(size / 1_000_000).toFixed(2)} MB in ${bundlePath}`);
}

try {
  await execaNode('scripts/buildFunctions.js', { stdio: 'inherit' });
  console.log('Bundling the app, which takes a few minutes the first time.');
  await exportApp();
  const { fileMetadata } = await readJson(`${OUTPUT_DIRECTORY}/metadata.json`);
  for (const platform of PLATFORMS)
    await checkBundle(platform, `${OUTPUT_DIRECTORY}/${fileMetadata[platform].bundle}`);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
