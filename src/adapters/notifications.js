// Local notifications. Each carries the deep link that its tap opens, as `data.url`.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { LINK_PREFIX, NOT_FOUND_LINK } from '../../domain/links.js';
import { toPermissionStatus } from './permissionStatus.js';

const CHANNELS = {
  travel: { name: 'Markers you pass', importance: Notifications.AndroidImportance.HIGH },
  contributions: { name: 'Your submissions', importance: Notifications.AndroidImportance.DEFAULT },
};
// Without sound, Android shows no banner.
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

function getResponseUrl(response) {
  const url = response.notification.request.content.data?.url;
  return typeof url === 'string' && url.startsWith(LINK_PREFIX) ? url : NOT_FOUND_LINK;
}

/** Idempotent. Android 13 shows its permission prompt only once a channel exists. */
async function createChannel(channel) {
  if (Platform.OS === 'android') await Notifications.setNotificationChannelAsync(channel, CHANNELS[channel]);
}

/** A date trigger is unusable here: iOS truncates it to seconds, and Android discards an elapsed one. */
function buildTrigger(channelId, delayMs) {
  if (delayMs <= 0) return { channelId };
  const type = Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL;
  return { type, channelId, seconds: Math.ceil(delayMs / 1000) };
}

export function createNotifications() {
  let lastResponseKey = null;
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  /** Returns null for a repeat: a tap that launches the app can arrive both stored and as an event. */
  function consumeResponse(response) {
    Notifications.clearLastNotificationResponse();
    const responseKey = `${response.notification.request.identifier}/${response.notification.date}`;
    if (responseKey === lastResponseKey) return null;
    lastResponseKey = responseKey;
    return getResponseUrl(response);
  }

  return {
    /** Resolves to `undetermined`, `granted`, `denied` or `blocked`. */
    getPermission: () => Notifications.getPermissionsAsync().then(toPermissionStatus),
    async requestPermission() {
      await Promise.all(Object.keys(CHANNELS).map(createChannel));
      return toPermissionStatus(await Notifications.requestPermissionsAsync());
    },

    /** With `delayMs`, the system delivers it later. Reusing an `id` replaces the pending notification. */
    async showNotification({ id, title, body, url, channel, delayMs = 0 }) {
      await createChannel(channel);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { url } },
        trigger: buildTrigger(channel, delayMs),
      });
    },
    async isPending(id) {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.some(({ identifier }) => identifier === id);
    },
    cancelPending: (id) => Notifications.cancelScheduledNotificationAsync(id),

    /** The link of the notification whose tap launched the app, once; otherwise null. */
    getInitialUrl() {
      const response = Notifications.getLastNotificationResponse();
      return response ? consumeResponse(response) : null;
    },
    /** Calls `listener(url)` on each tap. Returns the unsubscribe function. */
    subscribeToTaps(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
        const url = consumeResponse(response);
        if (url) listener(url);
      });
      return () => subscription.remove();
    },
  };
}
