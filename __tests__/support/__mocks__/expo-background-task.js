// Records which background tasks are registered. Run one with `executeTask` of the expo-task-manager mock.
const registeredTaskNames = new Set();

export const BackgroundTaskStatus = { Restricted: 1, Available: 2 };
export const BackgroundTaskResult = { Success: 1, Failed: 2 };

export const getStatusAsync = async () => BackgroundTaskStatus.Available;
export const registerTaskAsync = async (name) => void registeredTaskNames.add(name);
export const unregisterTaskAsync = async (name) => void registeredTaskNames.delete(name);

export const mockControls = {
  isRegistered: (name) => registeredTaskNames.has(name),
  reset: () => registeredTaskNames.clear(),
};
