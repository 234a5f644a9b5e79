// Builds the app's deep links, and the URLs and text that it hands to other apps.
import { formatCoordinates } from './format.js';

export const LINK_PREFIX = 'wayside://';
export const SUBMISSIONS_LINK = `${LINK_PREFIX}submissions`;
export const NOT_FOUND_LINK = `${LINK_PREFIX}not-found`;

export function buildMarkerLink(markerId, { autoplay = false } = {}) {
  return `${LINK_PREFIX}marker/${encodeURIComponent(markerId)}${autoplay ? '?autoplay=true' : ''}`;
}

export function buildTripLink(sessionId) {
  return `${LINK_PREFIX}trip/${encodeURIComponent(sessionId)}`;
}

/** A geo URI delimits its label with parentheses, which encodeURIComponent leaves as they are. */
function encodeLabel(label) {
  return encodeURIComponent(label).replaceAll('(', '%28').replaceAll(')', '%29');
}

export function buildMapsUrl({ title, lat, lng }, platform) {
  const coordinates = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return platform === 'android'
    ? `geo:0,0?q=${coordinates}(${encodeLabel(title)})`
    : `https://maps.apple.com/?ll=${coordinates}&q=${encodeLabel(title)}`;
}

/** The link is part of the message because Android's share sheet drops a separate URL. */
export function buildShareMessage(marker) {
  return [marker.title, formatCoordinates(marker), buildMarkerLink(marker.id)].join('\n');
}
