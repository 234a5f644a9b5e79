// Holds the latest storage fault, which the app shows in a banner until the user dismisses it.
import { createStore } from 'zustand/vanilla';

export function createStorageMonitor() {
  const store = createStore(() => ({ fault: null }));

  /** @param fault `storage-full`, `write-failed` or `corrupt-data`. */
  function reportFault(fault) {
    store.setState({ fault });
  }

  return {
    store,
    reportFault,
    reportWriteError: (error) => reportFault(error.code === 'storage-full' ? 'storage-full' : 'write-failed'),
    dismissFault: () => store.setState({ fault: null }),
  };
}
