// An expo-sharing that records the files the app shares.
const sharedFiles = [];

export async function shareAsync(uri, options) {
  if (!uri.startsWith('file:')) throw new Error(`uri must be a file URL, received ${uri}`);
  sharedFiles.push({ uri, ...options });
}

export const mockControls = {
  getSharedFiles: () => [...sharedFiles],
  reset() {
    sharedFiles.length = 0;
  },
};
