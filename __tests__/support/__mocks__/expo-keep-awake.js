// An expo-keep-awake that records which tags hold the screen on.
const activeTags = new Set();

export const activateKeepAwakeAsync = async (tag) => void activeTags.add(tag);
export const deactivateKeepAwake = async (tag) => void activeTags.delete(tag);

export const mockControls = {
  isActive: () => activeTags.size > 0,
  reset: () => activeTags.clear(),
};
