// Records the audio session's mode and whether it is active.
let session = { mode: null, isActive: false };

export async function setAudioModeAsync(mode) {
  session.mode = mode;
}

export async function setIsAudioActiveAsync(isActive) {
  session.isActive = isActive;
}

export const mockControls = {
  getSession: () => session,
  reset() {
    session = { mode: null, isActive: false };
  },
};
