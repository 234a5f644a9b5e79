// A PushChannel whose messages come from the dev menu's test button.
import { SUBMISSIONS_LINK } from '../../domain/links.js';

export function createFakePushChannel() {
  const listeners = new Set();
  let registeredUserId = null;

  /** Like a real push, it reaches only a signed-in user. */
  async function emitTestMessage() {
    if (!registeredUserId) return;
    const message = {
      id: `test-${Date.now()}`,
      title: 'Test push',
      body: 'Tap to open My submissions.',
      url: SUBMISSIONS_LINK,
      userId: registeredUserId,
    };
    await Promise.all([...listeners].map((listener) => listener(message)));
  }

  return {
    async registerDevice(userId) {
      registeredUserId = userId;
      return userId && `fake-token-${userId}`;
    },
    onReceive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    fetchMessages: async () => {},
    setBackgroundFetchEnabled: async () => {},
    emitTestMessage,
  };
}
