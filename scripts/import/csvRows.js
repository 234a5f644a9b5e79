// Reads a table as spreadsheets save it: any common delimiter, with blank rows and notes above the header.
import { parse } from 'csv-parse/sync';
import minBy from 'lodash/minBy.js';

import { isBlank, listMissingColumns, mapColumns } from './columns.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE_NUMBER = 20;
const LINE_BREAKS = ['\r\n', '\n', '\r'];
const HMDB_FOOTER = /^Source: Hmdb\.org/i;

/** The header is the first line that names the required columns; it also decides the delimiter. */
function findHeader(text) {
  const candidates = text.split(/\r\n|\n|\r/, MAX_HEADER_LINE_NUMBER).flatMap((line, lineIndex) =>
    DELIMITERS.map((delimiter) => ({
      line,
      lineIndex,
      delimiter,
      missingColumns: listMissingColumns(line.split(delimiter)),
    })),
  );
  const header = minBy(candidates, ({ missingColumns }) => missingColumns.length);
  if (header.missingColumns.length > 0) {
    throw new Error(
      `No header in the first ${MAX_HEADER_LINE_NUMBER} rows. Missing columns: ${header.missingColumns.join('; ')}`,
    );
  }
  return header;
}

/** Yields `{ rowNumber, fields }`, or `{ rowNumber, reason }` for a row that cannot be read. */
export function* readCsvRows(text) {
  const { line, lineIndex, delimiter } = findHeader(text);
  const [columnNames, ...records] = parse(text.slice(text.indexOf(line)), {
    delimiter,
    record_delimiter: LINE_BREAKS,
    relax_column_count: true,
    relax_quotes: true,
    trim: true,
  });
  for (const [recordIndex, cells] of records.entries()) {
    if (cells.every(isBlank) || HMDB_FOOTER.test(cells[1])) continue;
    const rowNumber = lineIndex + recordIndex + 2;
    if (cells.slice(columnNames.length).every(isBlank)) {
      yield { rowNumber, fields: mapColumns(columnNames.map((name, index) => [name, cells[index]])) };
    } else {
      const reason = `has ${cells.length} cells for ${columnNames.length} columns; quote values that contain ${JSON.stringify(delimiter)}`;
      yield { rowNumber, reason };
    }
  }
}
