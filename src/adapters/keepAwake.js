// Prevents the screen from locking. Android rejects both calls without an activity, when there is no screen.
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const LOCK_TAG = 'travel';
const ignoreError = () => {};

export function createKeepAwake() {
  return {
    acquireLock: () => activateKeepAwakeAsync(LOCK_TAG).catch(ignoreError),
    releaseLock: () => deactivateKeepAwake(LOCK_TAG).catch(ignoreError),
  };
}
