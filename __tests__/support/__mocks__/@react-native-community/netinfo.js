// A NetInfo whose connection a test switches.
const listeners = new Set();
let isConnected = true;

export default {
  configure() {},
  addEventListener(listener) {
    listeners.add(listener);
    listener({ isConnected });
    return () => listeners.delete(listener);
  },
};

export const mockControls = {
  isConnected: () => isConnected,
  setConnected(value) {
    isConnected = value;
    listeners.forEach((listener) => listener({ isConnected }));
  },
  reset() {
    listeners.clear();
    isConnected = true;
  },
};
