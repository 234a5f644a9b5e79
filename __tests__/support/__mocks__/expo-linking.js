// An expo-linking that records the links the app opens and lets a test send links to the app.
const createState = () => ({ initialUrl: null, listeners: new Set(), openedUrls: [] });
let state = createState();

export const getInitialURL = async () => state.initialUrl;
export const openURL = async (url) => void state.openedUrls.push(url);
export const openSettings = () => openURL('app-settings:');

export function addEventListener(_eventName, listener) {
  const { listeners } = state;
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const mockControls = {
  setInitialUrl(url) {
    state.initialUrl = url;
  },
  emitUrl: (url) => state.listeners.forEach((listener) => listener({ url })),
  getOpenedUrls: () => state.openedUrls,
  reset() {
    state = createState();
  },
};
