// An expo-task-manager whose tasks a test executes.
const executors = new Map();

export function defineTask(taskName, executor) {
  executors.set(taskName, executor);
}

export const mockControls = {
  executeTask: (taskName, { data = null, error = null } = {}) =>
    executors.get(taskName)({ data, error, executionInfo: { taskName } }),
  reset: () => executors.clear(),
};
