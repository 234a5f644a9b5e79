// The contribution services on the production adapters, with an account and a server that a test controls.
import { createStore } from 'zustand/vanilla';

import { createFiles } from '../../src/adapters/files.js';
import { createMediaStore } from '../../src/adapters/mediaStore.js';
import { createPhotoPicker } from '../../src/adapters/photoPicker.js';
import { createContributionService } from '../../src/services/contributions/contributionService.js';
import { createUploadService } from '../../src/services/uploads/uploadService.js';
import { createMemoryAdapters } from './memoryAdapters.js';

export const FIRST_USER_ID = 'first-uid';
export const SECOND_USER_ID = 'second-uid';

export function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}

function createTestAccount() {
  const store = createStore(() => ({ user: { uid: FIRST_USER_ID } }));
  const deletionListeners = [];
  return {
    store,
    onAccountDeleted: (listener) => deletionListeners.push(listener),
    switchUser(uid) {
      store.setState({ user: null });
      store.setState({ user: uid && { uid } });
      return flushPromises();
    },
    deleteAccount() {
      const { uid } = store.getState().user;
      store.setState({ user: null });
      return Promise.all(deletionListeners.map((listener) => listener(uid)));
    },
  };
}

/** Pass the previous result's `storage` to simulate a restart; the mocked file system persists by itself. */
export async function launchContributionDevice(overrides) {
  const callFunction = jest.fn(async (_name, { id }) => ({ url: `https://photos.example.com/${id}` }));
  const device = {
    ...createMemoryAdapters(),
    account: createTestAccount(),
    files: createFiles('document'),
    photoPicker: createPhotoPicker(),
    callFunction,
    listRequests: (functionName) =>
      callFunction.mock.calls.filter(([name]) => name === functionName).map(([, request]) => request),
    ...overrides,
  };
  device.mediaStore ??= createMediaStore(device);
  device.uploads = createUploadService(device);
  device.contributions = createContributionService(device);
  await device.uploads.load();
  await device.contributions.load();
  await flushPromises();
  return device;
}
