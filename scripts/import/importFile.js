// Imports a file of markers, with the territories that they refer to.
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { isTerritoryMarker } from '../../domain/marker.js';
import { assertNoExcludedSource } from '../unconfirmedSources.js';
import { importCollection } from './importCollection.js';
import { readMarkerFile } from './readMarkerFile.js';

/** `data:build` writes the territories beside the markers. */
async function readNativeLands(markerFilePath) {
  const text = await readFile(path.join(path.dirname(markerFilePath), 'nativeLands.ndjson'), 'utf8');
  return text
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));
}

/** See `readMarkerFile` for `encoding` and `onRejectedRow`, and `importCollection` for the rest. */
export async function importFile({
  firestore,
  filePath,
  encoding,
  excludedSources = [],
  onRejectedRow,
  onProgress,
}) {
  const markers = await readMarkerFile(filePath, { encoding, onRejectedRow });
  assertNoExcludedSource(markers, excludedSources);
  const nativeLands = markers.some(isTerritoryMarker) ? await readNativeLands(filePath) : [];
  return importCollection({ firestore, markers, nativeLands, onProgress });
}
