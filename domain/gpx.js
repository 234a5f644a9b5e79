// Reads the route of a GPX file. The reader takes text in chunks, so a caller can yield between them.
import sax from 'sax';

import { AppError } from './errors.js';

function createGpxError(message, userMessage) {
  return new AppError('invalid-argument', message, { userMessage });
}

function createFormatError(message) {
  return createGpxError(message, 'This isn’t a complete GPX file. Export the route again as GPX.');
}

function parseCoordinate(attributes, name, maxDegrees, lineNumber) {
  const text = attributes[name]?.trim() ?? '';
  const degrees = Number(text.replace(',', '.'));
  if (text !== '' && Math.abs(degrees) <= maxDegrees) return degrees;
  throw createGpxError(
    `${name} must be in -${maxDegrees}..${maxDegrees}, received "${text}" on line ${lineNumber}`,
    `Line ${lineNumber} of this file has a point with an invalid position (${name} is “${text.slice(0, 20)}”).`,
  );
}

/** Call `write(chunk)` for the whole text, then `close()`, which returns what `parseGpx` does. */
export function createGpxReader() {
  const parser = sax.parser(true);
  const openTagNames = [];
  const segmentsByTagName = { trkseg: [], rte: [] };
  const namesByParentTagName = {};
  let hasRootElement = false;
  let segment = [];
  let elementText = '';

  parser.onerror = (error) => {
    throw createFormatError(`GPX is not well-formed XML: ${error.message}`);
  };
  parser.ontext = (text) => (elementText += text);
  parser.oncdata = parser.ontext;
  parser.onopentag = ({ name, attributes }) => {
    const tagName = name.slice(name.indexOf(':') + 1).toLowerCase();
    if (!hasRootElement && tagName !== 'gpx')
      throw createFormatError(`Root element must be gpx, received ${name}`);
    hasRootElement = true;
    openTagNames.push(tagName);
    elementText = '';
    if (tagName === 'trkseg' || tagName === 'rte') {
      segment = [];
      segmentsByTagName[tagName].push(segment);
    }
    // `rpt` is Garmin's extension for the road's shape between two route points.
    if (tagName === 'trkpt' || tagName === 'rtept' || tagName === 'rpt') {
      const lineNumber = parser.line + 1;
      segment.push({
        lat: parseCoordinate(attributes, 'lat', 90, lineNumber),
        lng: parseCoordinate(attributes, 'lon', 180, lineNumber),
      });
    }
  };
  parser.onclosetag = () => {
    const tagName = openTagNames.pop();
    const parentTagName = openTagNames[openTagNames.length - 1];
    if (tagName === 'name') namesByParentTagName[parentTagName] ||= elementText.trim();
    if (tagName === 'time' && parentTagName === 'trkpt') {
      const timestampMs = Date.parse(elementText.trim());
      if (!Number.isNaN(timestampMs)) segment[segment.length - 1].timestampMs = timestampMs;
    }
  };

  function close() {
    parser.close();
    if (!hasRootElement) throw createFormatError('GPX has no root element');
    const isLine = (positions) => positions.length >= 2;
    // Planners export the same drive as both a detailed track and a sparse route.
    const trackSegments = segmentsByTagName.trkseg.filter(isLine);
    const segments = trackSegments.length > 0 ? trackSegments : segmentsByTagName.rte.filter(isLine);
    if (segments.length === 0) {
      throw createGpxError(
        'GPX has no trkseg or rte with at least 2 points',
        'This file has no route or track. Export the drive itself, not only its waypoints.',
      );
    }
    const { trk, rte, metadata } = namesByParentTagName;
    return { name: trk || rte || metadata || null, segments };
  }

  return { write: (chunk) => void parser.write(chunk), close };
}

/** Returns `{ name, segments }`; each segment is `[{ lat, lng, timestampMs? }]`. */
export function parseGpx(text) {
  const reader = createGpxReader();
  reader.write(text);
  return reader.close();
}
