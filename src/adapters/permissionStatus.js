// Converts an Expo permission response to `undetermined`, `granted`, `denied` or `blocked`.

export function toPermissionStatus({ status, canAskAgain }) {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}
