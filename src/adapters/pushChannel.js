// PushChannel with no vendor: functions write to `pushMessages`, and the device fetches them.
import * as BackgroundTask from 'expo-background-task';

export const PUSH_TASK_NAME = 'wayside-push';
const BACKGROUND_INTERVAL_MINUTES = 15;
const PAGE_SIZE = 10;

export function createPushChannel({ database }) {
  const listeners = new Set();
  let registeredUserId = null;

  /** Deleting a message acknowledges it, so one whose deletion fails is delivered again. */
  async function deliverMessage({ id, title, body, url, userId }) {
    await Promise.all([...listeners].map((listener) => listener({ id, title, body, url, userId })));
    await database.commitWrites([{ type: 'delete', path: `pushMessages/${id}` }]);
  }

  async function fetchMessages() {
    const userId = registeredUserId;
    if (!userId) return;
    const { documents, nextCursor } = await database.queryDocuments('pushMessages', {
      where: [['userId', '==', userId]],
      limit: PAGE_SIZE,
    });
    for (const message of documents) {
      if (registeredUserId !== userId) return;
      await deliverMessage(message);
    }
    if (nextCursor) await fetchMessages();
  }

  async function setBackgroundFetchEnabled(isEnabled) {
    if ((await BackgroundTask.getStatusAsync()) !== BackgroundTask.BackgroundTaskStatus.Available) return;
    if (isEnabled) {
      await BackgroundTask.registerTaskAsync(PUSH_TASK_NAME, {
        minimumInterval: BACKGROUND_INTERVAL_MINUTES,
      });
    } else {
      await BackgroundTask.unregisterTaskAsync(PUSH_TASK_NAME);
    }
  }

  return {
    /** Resolves to the token that messages are addressed to, which is the user id. Null unregisters. */
    async registerDevice(userId) {
      registeredUserId = userId;
      return userId;
    },
    /** Calls and awaits `listener({ id, title, body, url, userId })`. Returns the unsubscribe function. */
    onReceive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    fetchMessages,
    setBackgroundFetchEnabled,
  };
}
