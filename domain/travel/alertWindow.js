// Limits alerts to one per 30 s. The first pass alerts at once; later ones form one alert at the window's end.
import { formatCount } from '../format.js';
import { CATEGORY_LABELS } from '../labels.js';
import { buildMarkerLink, buildTripLink } from '../links.js';

const ALERT_WINDOW_MS = 30_000;
const NAMED_MARKER_COUNT = 2;

/** `scheduledAlert` is `{ id, sessionId, markers, dueAt }` while the system holds a delayed alert. */
export const INITIAL_ALERT_WINDOW = { lastAlertAt: 0, scheduledAlert: null };

export function markAlertDelivered({ scheduledAlert }) {
  return { lastAlertAt: scheduledAlert.dueAt, scheduledAlert: null };
}

/**
 * Adds `markers` to the scheduled alert, or to a new one with `id`.
 * @returns The next `alertWindow`, and the `alert` to show after `delayMs`.
 */
export function planAlert({ lastAlertAt, scheduledAlert }, { id, sessionId, markers, now }) {
  // A clock that was set back must not hold alerts for longer than one window.
  const windowStartedAt = Math.min(lastAlertAt, now);
  // The system schedules in whole seconds.
  const delayMs = Math.max(0, Math.ceil((windowStartedAt + ALERT_WINDOW_MS - now) / 1000) * 1000);
  const alert = {
    id: scheduledAlert?.id ?? id,
    sessionId,
    markers: [...(scheduledAlert?.markers ?? []), ...markers],
    dueAt: now + delayMs,
  };
  const alertWindow =
    delayMs === 0
      ? { lastAlertAt: now, scheduledAlert: null }
      : { lastAlertAt: windowStartedAt, scheduledAlert: alert };
  return { alertWindow, alert, delayMs };
}

export function buildAlertContent({ sessionId, markers }) {
  if (markers.length === 1) {
    const [{ id, title, category }] = markers;
    const body = `${CATEGORY_LABELS[category].full} on your route. Tap to open it.`;
    return { title, body, url: buildMarkerLink(id, { autoplay: true }) };
  }
  const titles = markers.slice(0, NAMED_MARKER_COUNT).map(({ title }) => title);
  const remainingCount = markers.length - titles.length;
  return {
    title: formatCount(markers.length, 'new marker'),
    body: remainingCount === 0 ? titles.join(' and ') : `${titles.join(', ')} and ${remainingCount} more`,
    url: buildTripLink(sessionId),
  };
}
