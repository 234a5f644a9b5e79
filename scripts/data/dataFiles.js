// Reads the source files of a data directory as arrays of rows.
import { parse as parseCsv } from 'csv-parse/sync';
import zipObject from 'lodash/zipObject.js';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { readSheet } from 'read-excel-file/node';

function parseNdjson(content) {
  return String(content)
    .split('\n')
    .filter((line) => line.trim())
    .map((line) => JSON.parse(line));
}

async function parseWorkbook(content) {
  const [columnNames, ...rows] = await readSheet(content);
  return rows.map((row) => zipObject(columnNames, row));
}

export function createDataFiles(dataDirectory) {
  async function readRows(relativePath, parseContent) {
    try {
      const content = await readFile(path.join(dataDirectory, relativePath));
      return await parseContent(relativePath.endsWith('.gz') ? gunzipSync(content) : content);
    } catch (error) {
      throw new Error(`Cannot read ${relativePath}: ${error.message}`, { cause: error });
    }
  }

  return {
    readNdjson: (relativePath) => readRows(relativePath, parseNdjson),
    readFeatures: (relativePath) => readRows(relativePath, (content) => JSON.parse(content).features),
    readWorkbook: (relativePath) => readRows(relativePath, parseWorkbook),
    readCsv: (relativePath, options) =>
      readRows(relativePath, (content) =>
        parseCsv(content, { columns: true, bom: true, relax_quotes: true, ...options }),
      ),
  };
}
