// Reads and validates a file of markers. It needs no database.
import iconv from 'iconv-lite';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { loadGeography } from '../../functions/src/geography/geography.js';
import { readCsvRows } from './csvRows.js';
import { readGeoJsonRows, readNdjsonRows } from './jsonRows.js';
import { parseRow } from './parseRow.js';

export const MAX_FILE_BYTES = 400_000_000;
const READERS_BY_EXTENSION = {
  '.csv': readCsvRows,
  '.tsv': readCsvRows,
  '.ndjson': readNdjsonRows,
  '.jsonl': readNdjsonRows,
  '.geojson': readGeoJsonRows,
  '.json': readGeoJsonRows,
};

async function readText(filePath, encoding) {
  const { size } = await stat(filePath);
  if (size > MAX_FILE_BYTES) {
    throw new Error(`The file must be at most ${MAX_FILE_BYTES} bytes, received ${size}. Split it`);
  }
  return iconv.decode(await readFile(filePath), encoding);
}

function getReader(filePath) {
  const extension = path.extname(filePath).toLowerCase();
  if (!READERS_BY_EXTENSION[extension]) {
    const extensions = Object.keys(READERS_BY_EXTENSION).join(', ');
    throw new Error(`The file extension must be one of ${extensions}, received "${extension}"`);
  }
  return READERS_BY_EXTENSION[extension];
}

function printRejectedRow({ rowNumber, reason }) {
  console.error(`Row ${rowNumber} rejected: ${reason}`);
}

/** Resolves to the valid markers. Rejects when the file is unreadable or has none. */
export async function readMarkerFile(
  filePath,
  { encoding = 'utf-8', onRejectedRow = printRejectedRow } = {},
) {
  const readRows = getReader(filePath);
  const text = await readText(filePath, encoding);
  const geography = await loadGeography();
  const markers = [];
  const rowNumbersById = new Map();
  for (const row of readRows(text)) {
    const { rowNumber } = row;
    const { marker, reason } = row.reason ? row : parseRow(row.fields, geography);
    if (reason) {
      onRejectedRow({ rowNumber, reason });
    } else if (rowNumbersById.has(marker.id)) {
      onRejectedRow({ rowNumber, reason: `repeats the marker of row ${rowNumbersById.get(marker.id)}` });
    } else {
      rowNumbersById.set(marker.id, rowNumber);
      markers.push(marker);
    }
  }
  if (markers.length === 0) throw new Error('The file has no valid row');
  return markers;
}
