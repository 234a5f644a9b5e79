// The background task that sends queued contributions and fetches push messages. The system picks its times.
import { BackgroundTaskResult } from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { PUSH_TASK_NAME } from './pushChannel.js';

/** Call it at module scope of the entry file: a background launch mounts no component. */
export function definePushTask(services) {
  TaskManager.defineTask(PUSH_TASK_NAME, async () => {
    await services.load();
    // In parallel, so that a slow upload cannot use up the time that the system allows.
    const [isChecked] = await Promise.all([services.push.checkMessages(), services.uploads.processQueue()]);
    return isChecked ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
  });
}
