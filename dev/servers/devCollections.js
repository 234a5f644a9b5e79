// The two collections that `npm run dev` can serve. `prepare` runs before the servers start, `load` after.
import { existsSync } from 'node:fs';
import { stat } from 'node:fs/promises';

import { execaNode } from 'execa';

import { getNativeLandAssetStatus } from '../../scripts/data/nativeLands/assetFiles.js';
import { importFile } from '../../scripts/import/importFile.js';
import { runWithProgressBars } from '../../scripts/import/progressBars.js';
import { writeSampleNativeLandAssets } from '../sample-data/writeAssets.js';
import { seedTestLogins } from '../testAccounts.js';
import { DATA_DIRECTORY } from './dataDirectory.js';
import { CommandError } from './runCommand.js';
import { loadSampleData } from './sampleBackend.js';

const MARKERS_PATH = 'build/collection/markers.ndjson';

const SAMPLE_COLLECTION = {
  name: 'sample',
  prepare: () => writeSampleNativeLandAssets(process.cwd()),
  load: loadSampleData,
};

const REAL_COLLECTION = {
  name: 'real',
  async prepare() {
    if (existsSync(MARKERS_PATH) && (await getNativeLandAssetStatus(process.cwd())) === 'real') return;
    console.log(`Building the collection from ${DATA_DIRECTORY}.`);
    const { failed } = await execaNode('scripts/buildData.js', { stdio: 'inherit', reject: false });
    if (failed)
      throw new CommandError('The collection did not build. "npm run dev -- --sample" runs without it.');
  },
  async load(backend) {
    // Kept in the database, this record is saved and lost together with the data that it describes.
    const importRecord = backend.firestore.doc('development/import');
    const { mtimeMs } = await stat(MARKERS_PATH);
    if ((await importRecord.get()).get('mtimeMs') !== mtimeMs) {
      await runWithProgressBars((onProgress) =>
        importFile({ firestore: backend.firestore, filePath: MARKERS_PATH, onProgress }),
      );
      await importRecord.set({ mtimeMs });
    }
    await seedTestLogins(backend);
  },
};

export function selectCollection({ isSampleRequested }) {
  if (isSampleRequested) return SAMPLE_COLLECTION;
  if (existsSync(DATA_DIRECTORY)) return REAL_COLLECTION;
  console.log(
    `There is no data directory at ${DATA_DIRECTORY}, so this loads the sample data. See docs/data.md.`,
  );
  return SAMPLE_COLLECTION;
}
