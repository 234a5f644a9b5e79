// Writes and inspects the native land files that Metro bundles with the app.
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { buildNativeLandFiles, INDEX_FILE_NAME } from '../../../domain/nativeLandChunks.js';

const ASSET_DIRECTORY = 'assets/generated/nativeLands';
// Listed in metro.config.js. With `.json`, Metro would compile the files into the bytecode.
const ASSET_EXTENSION = '.geodata';
const MAX_TOTAL_BYTES = 3_000_000;

/** Replaces the project's native land files. Resolves to their total size in bytes. */
export async function writeNativeLandAssets({ projectDirectory, lands, isSample }) {
  const files = Object.entries(buildNativeLandFiles(lands, { isSample }));
  const byteCount = files.reduce((sum, [, text]) => sum + Buffer.byteLength(text), 0);
  if (byteCount > MAX_TOTAL_BYTES) {
    throw new Error(`Native land assets must total at most ${MAX_TOTAL_BYTES} bytes, received ${byteCount}`);
  }
  const directory = path.join(projectDirectory, ASSET_DIRECTORY);
  await mkdir(directory, { recursive: true });
  for (const name of await readdir(directory)) {
    if (name.endsWith(ASSET_EXTENSION)) await rm(path.join(directory, name));
  }
  for (const [name, text] of files) await writeFile(path.join(directory, name + ASSET_EXTENSION), text);
  return byteCount;
}

/** Resolves to `missing`, `sample` or `real`. */
export async function getNativeLandAssetStatus(projectDirectory) {
  const indexPath = path.join(projectDirectory, ASSET_DIRECTORY, INDEX_FILE_NAME + ASSET_EXTENSION);
  if (!existsSync(indexPath)) return 'missing';
  return JSON.parse(await readFile(indexPath, 'utf8')).isSample ? 'sample' : 'real';
}
