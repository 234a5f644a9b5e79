// A TravelSession in words: its title, figures and share message.
import { formatCount, formatDate, formatInteger, getLongDistanceParts } from '../format.js';

const MAX_SHARED_MARKER_COUNT = 25;

function getDayPeriod(timestampMs) {
  const hour = new Date(timestampMs).getHours();
  if (hour < 5 || hour >= 21) return 'night';
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

/** Returns `{ text, emphasis }`: "Austin to" and "Fredericksburg". Without localities it names the time. */
export function getTitleParts({ startedAt, endedAt, startLocality, endLocality }) {
  if (!startLocality && !endLocality) {
    return { text: formatDate(startedAt, 'EEEE'), emphasis: `${getDayPeriod(startedAt)} drive` };
  }
  if (!startLocality) return { text: 'Drive to', emphasis: endLocality };
  if (!endLocality || endedAt === null) return { text: 'From', emphasis: startLocality };
  if (startLocality === endLocality) return { text: 'Around', emphasis: startLocality };
  return { text: `${startLocality} to`, emphasis: endLocality };
}

export function formatSessionTitle(session) {
  const { text, emphasis } = getTitleParts(session);
  return `${text} ${emphasis}`;
}

/** Returns `{ value, label }`: "1:52" hours, or "38" minutes. */
export function getDurationStatistic(durationMs) {
  const minuteCount = Math.max(0, Math.round(durationMs / 60_000));
  if (minuteCount < 60)
    return { value: String(minuteCount), label: minuteCount === 1 ? 'minute' : 'minutes' };
  return {
    value: `${Math.floor(minuteCount / 60)}:${String(minuteCount % 60).padStart(2, '0')}`,
    label: 'hours',
  };
}

export function getDistanceStatistic(distanceM, units) {
  const { value, unit, unitName } = getLongDistanceParts(distanceM, units);
  // "Kilometers" does not fit a third of a narrow screen.
  return { value, label: units === 'metric' ? unit : unitName };
}

/** "78 mi · 9 markers". */
export function formatSessionTotals({ distanceM, markerCount }, units) {
  const { value, unit } = getLongDistanceParts(distanceM, units);
  return `${value} ${unit} · ${formatCount(markerCount, 'marker')}`;
}

/** Holds no position and no link to the trip, because the route stays on the device. */
export function buildSessionShareMessage(session, units) {
  const { passedMarkers, distanceM, startedAt } = session;
  const totals = formatSessionTotals({ distanceM, markerCount: passedMarkers.length }, units);
  const markerLines = passedMarkers
    .slice(0, MAX_SHARED_MARKER_COUNT)
    .map(({ marker }, index) => `${index + 1}. ${marker.title}`);
  const remainingCount = passedMarkers.length - markerLines.length;
  if (remainingCount > 0) markerLines.push(`and ${formatInteger(remainingCount)} more`);
  const heading = `${formatSessionTitle(session)}\n${formatDate(startedAt)} · ${totals}`;
  return [heading, markerLines.join('\n'), 'Recorded with Wayside'].filter(Boolean).join('\n\n');
}
