// Writes a built collection. Each file is replaced atomically, so a reader never sees part of one.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';

import { toNativeLand } from '../../domain/nativeLandChunks.js';
import { writeNativeLandAssets } from './nativeLands/assetFiles.js';

export const OUTPUT_DIRECTORY = 'build/collection';

function formatNdjson(rows) {
  return rows.map((row) => `${JSON.stringify(row)}\n`).join('');
}

export async function writeCollection({ projectDirectory, markers, lands, rejections, report }) {
  const outputDirectory = path.join(projectDirectory, OUTPUT_DIRECTORY);
  const writeOutput = (fileName, text) => writeFileAtomic(path.join(outputDirectory, fileName), text);
  await writeNativeLandAssets({ projectDirectory, lands, isSample: false });
  await mkdir(outputDirectory, { recursive: true });
  await writeOutput('nativeLands.ndjson', formatNdjson(lands.map(toNativeLand)));
  await writeOutput('rejected.ndjson', formatNdjson(rejections));
  await writeOutput('report.json', JSON.stringify(report, null, 2));
  await writeOutput('markers.ndjson', formatNdjson(markers));
}
