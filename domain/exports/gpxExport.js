// Saved markers as GPX 1.1 waypoints, and trips as tracks with a waypoint for each marker passed.
import XmlBuilder from 'fast-xml-builder';

import { formatLocality } from '../format.js';
import { CATEGORY_LABELS } from '../labels.js';
import { buildMarkerLink } from '../links.js';
import { decodeSegment } from '../routeSegments.js';
import { formatSessionTitle } from '../travel/sessionText.js';

const GPX_HEADER =
  '<?xml version="1.0" encoding="UTF-8"?>\n' +
  '<gpx version="1.1" creator="Wayside" xmlns="http://www.topografix.com/GPX/1/1">\n';
// XML 1.0 cannot represent these, even as character references.
const INVALID_CHARACTER_PATTERN = /[\u0000-\u0008\u000B\u000C\u000E-\u001F\uFFFE\uFFFF]/g;

const xmlBuilder = new XmlBuilder({ ignoreAttributes: false, suppressEmptyNode: true });

function buildElement(tagName, content) {
  return `${xmlBuilder.build({ [tagName]: content }).replace(INVALID_CHARACTER_PATTERN, '')}\n`;
}

/** Fixed notation, because GPX coordinates cannot have an exponent. */
function toCoordinateAttributes({ lat, lng }) {
  return { '@_lat': lat.toFixed(6), '@_lon': lng.toFixed(6) };
}

/** The GPX schema fixes the order of the child elements. */
function buildWaypoint(marker, timestampMs) {
  return buildElement('wpt', {
    ...toCoordinateAttributes(marker),
    time: new Date(timestampMs).toISOString(),
    name: marker.title,
    desc: formatLocality(marker),
    link: { '@_href': buildMarkerLink(marker.id) },
    type: CATEGORY_LABELS[marker.category].full,
  });
}

function buildTrack(session) {
  return buildElement('trk', {
    name: formatSessionTitle(session),
    desc: new Date(session.startedAt).toISOString(),
    trkseg: session.routeSegments.map((segment) => ({
      trkpt: decodeSegment(segment).map(toCoordinateAttributes),
    })),
  });
}

export function* generateSavedMarkersGpx({ savedMarkers }) {
  yield GPX_HEADER;
  for (const { marker, savedAt } of savedMarkers) yield buildWaypoint(marker, savedAt);
  yield '</gpx>\n';
}

export function* generateSessionsGpx({ sessions }) {
  yield GPX_HEADER;
  for (const session of sessions) {
    for (const { marker, passedAt } of session.passedMarkers) yield buildWaypoint(marker, passedAt);
  }
  for (const session of sessions) yield buildTrack(session);
  yield '</gpx>\n';
}
