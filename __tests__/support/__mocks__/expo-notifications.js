// An expo-notifications that delivers by `Date.now()` and lets a test read and tap what was delivered.

export const AndroidImportance = { DEFAULT: 5, HIGH: 6 };
export const SchedulableTriggerInputTypes = { TIME_INTERVAL: 'timeInterval' };

const createState = () => ({
  permission: 'granted',
  promptResult: 'granted',
  handler: null,
  scheduleLagMs: 0,
  channelIds: new Set(),
  pending: new Map(),
  delivered: [],
  listeners: new Set(),
  lastResponse: null,
});
let state = createState();

function deliverDueNotifications() {
  for (const [identifier, notification] of state.pending) {
    if (notification.date > Date.now()) continue;
    state.pending.delete(identifier);
    if (state.permission === 'granted') state.delivered.push(notification);
  }
}

function toSummary({ date, request: { identifier, content, trigger } }) {
  const { title, body, data } = content;
  return { id: identifier, title, body, url: data.url, channel: trigger.channelId, deliveredAt: date };
}

function emitResponse(notification) {
  const response = { notification };
  state.lastResponse = response;
  state.listeners.forEach((listener) => listener(response));
}

export function setNotificationHandler(handler) {
  state.handler = handler;
}

export async function setNotificationChannelAsync(channelId) {
  state.channelIds.add(channelId);
}

export async function getPermissionsAsync() {
  const { permission } = state;
  return { status: permission === 'blocked' ? 'denied' : permission, canAskAgain: permission !== 'blocked' };
}

export function requestPermissionsAsync() {
  if (['undetermined', 'denied'].includes(state.permission)) state.permission = state.promptResult;
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync(request) {
  const { type, channelId, seconds = 0 } = request.trigger;
  if (!type && !channelId) throw new TypeError('trigger must contain type or channelId');
  if (type && seconds < 1) throw new RangeError(`trigger.seconds must be at least 1, received ${seconds}`);
  deliverDueNotifications();
  const delayMs = type ? seconds * 1000 + state.scheduleLagMs : 0;
  state.pending.set(request.identifier, { date: Date.now() + delayMs, request });
  deliverDueNotifications();
  return request.identifier;
}

export async function getAllScheduledNotificationsAsync() {
  deliverDueNotifications();
  return [...state.pending.values()].map(({ request }) => request);
}

export async function cancelScheduledNotificationAsync(identifier) {
  deliverDueNotifications();
  state.pending.delete(identifier);
}

export const getLastNotificationResponse = () => state.lastResponse;

export function clearLastNotificationResponse() {
  state.lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener) {
  const { listeners } = state;
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const mockControls = {
  /** `status` is `undetermined`, `granted` (the default), `denied` or `blocked`. */
  setPermission(status, { promptResult = 'granted' } = {}) {
    Object.assign(state, { permission: status, promptResult });
  },
  /** Delays scheduled notifications, as Android does without the exact-alarm permission. */
  setScheduleLagMs(lagMs) {
    state.scheduleLagMs = lagMs;
  },
  /** Returns `[{ id, title, body, url, channel, deliveredAt }]`, oldest first. */
  getDelivered() {
    deliverDueNotifications();
    return state.delivered.map(toSummary);
  },
  /** With nothing rendered, the tap is stored as the one that launches the app. */
  tapNotification(id) {
    emitResponse(state.delivered.findLast(({ request }) => request.identifier === id));
  },
  tapPayload(data) {
    emitResponse({ date: Date.now(), request: { identifier: JSON.stringify([data]), content: { data } } });
  },
  getHandler: () => state.handler,
  getChannelIds: () => [...state.channelIds],
  reset() {
    state = createState();
  },
};
