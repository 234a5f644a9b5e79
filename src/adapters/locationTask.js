// The background location task. An entry point defines it at module scope, because a background launch
// mounts no component, and an event for an undefined task unregisters that task.
import { defineTask } from 'expo-task-manager';

import { LOCATION_TASK_NAME, toFix } from './location.js';

export function defineLocationTask(services) {
  defineTask(LOCATION_TASK_NAME, async ({ data }) => {
    await services.load();
    // An error event has no data. It can mean a revoked permission, which each delivery checks for.
    await services.travel.processBackgroundFixes((data?.locations ?? []).map(toFix));
  });
}
