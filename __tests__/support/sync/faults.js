// The ways in which one request can go wrong. A fault receives `sendRequest` and returns what the device sees.
import { AppError } from '../../../domain/errors.js';

export async function dropRequest() {
  throw new AppError('unavailable', 'The request failed or timed out');
}

export function dropResponse(sendRequest) {
  return sendRequest().then(dropRequest, dropRequest);
}

/** The server answers at once, and `action` runs before that answer reaches the device. */
export function delayResponse(action) {
  return (sendRequest) => sendRequest().finally(action);
}

/** The server accepts the request and never answers. `action` runs, and then the request times out. */
export function holdRequest(heldRequests, action) {
  return async (sendRequest) => {
    heldRequests.push(sendRequest);
    await action?.();
    return dropRequest();
  };
}

/** The server processes the held requests long after their timeout. */
export async function deliverHeldRequests(heldRequests) {
  for (const sendRequest of heldRequests.splice(0)) await sendRequest().catch(() => {});
}
