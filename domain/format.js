// Formats quantities, positions and dates for display. The app's language is US English.
import { format } from 'date-fns/format';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';

const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;
const BYTES_PER_MEGABYTE = 1_000_000;
const COMPASS_POINTS = [
  { abbreviation: 'N', name: 'north' },
  { abbreviation: 'NE', name: 'northeast' },
  { abbreviation: 'E', name: 'east' },
  { abbreviation: 'SE', name: 'southeast' },
  { abbreviation: 'S', name: 'south' },
  { abbreviation: 'SW', name: 'southwest' },
  { abbreviation: 'W', name: 'west' },
  { abbreviation: 'NW', name: 'northwest' },
];
const integerFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });

export function formatInteger(value) {
  return integerFormat.format(value);
}

/** `formatCount(1200, 'marker')` is "1,200 markers". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** One decimal below 10, none from there. */
function formatMagnitude(value) {
  return value < 9.95 ? value.toFixed(1) : formatInteger(value);
}

/** Always miles or kilometres, for totals. */
export function getLongDistanceParts(distanceM, units) {
  return units === 'metric'
    ? { value: formatMagnitude(distanceM / 1000), unit: 'km', unitName: 'kilometers' }
    : { value: formatMagnitude(distanceM / METERS_PER_MILE), unit: 'mi', unitName: 'miles' };
}

/** Always feet or metres, rounded to 10. */
function getShortDistanceParts(distanceM, units) {
  const formatTens = (value) => formatInteger(Math.round(value / 10) * 10);
  return units === 'metric'
    ? { value: formatTens(distanceM), unit: 'm', unitName: 'meters' }
    : { value: formatTens(distanceM / METERS_PER_FOOT), unit: 'ft', unitName: 'feet' };
}

/** Feet or metres when close, otherwise miles or kilometres. */
export function getDistanceParts(distanceM, units) {
  const isClose = distanceM < (units === 'metric' ? 995 : METERS_PER_MILE / 10);
  return isClose ? getShortDistanceParts(distanceM, units) : getLongDistanceParts(distanceM, units);
}

export function formatShortDistance(distanceM, units) {
  const { value, unit } = getShortDistanceParts(distanceM, units);
  return `${value} ${unit}`;
}

export function formatDistance(distanceM, units) {
  const { value, unit } = getDistanceParts(distanceM, units);
  return `${value} ${unit}`;
}

export function getCompassPoint(bearingDegrees) {
  return COMPASS_POINTS[Math.round(bearingDegrees / 45) % COMPASS_POINTS.length];
}

/** "30.2747, -97.7404", the form that maps apps accept. */
export function formatCoordinates({ lat, lng }) {
  return `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
}

/** "30.2747 N · 97.7404 W". */
export function formatHemisphereCoordinates({ lat, lng }) {
  return `${Math.abs(lat).toFixed(4)} ${lat < 0 ? 'S' : 'N'} · ${Math.abs(lng).toFixed(4)} ${lng < 0 ? 'W' : 'E'}`;
}

/** "Austin, Texas". */
export function formatLocality({ locality, region }) {
  return [locality, region].filter(Boolean).join(', ');
}

export function formatMegabytes(byteCount) {
  return `${formatMagnitude(byteCount === 0 ? 0 : Math.max(0.1, byteCount / BYTES_PER_MEGABYTE))} MB`;
}

/** "October 12, 2026" by default; `pattern` is a date-fns pattern. */
export function formatDate(timestampMs, pattern = 'MMMM d, yyyy') {
  return format(timestampMs, pattern);
}

export function formatShortDate(timestampMs) {
  return format(timestampMs, 'MMM d, yyyy');
}

export function formatTime(timestampMs) {
  return format(timestampMs, 'h:mm a');
}

/** "2 hours ago". */
export function formatTimeAgo(timestampMs) {
  if (Date.now() - timestampMs < 60_000) return 'just now';
  return formatDistanceToNowStrict(timestampMs, { addSuffix: true });
}
