// How long a request waits for the server when the device could answer by itself, and when it retries.
import pTimeout from 'p-timeout';

/** The device has a whole but possibly outdated answer. Shorter than a screen transition. */
export const OUTDATED_ANSWER_DELAY_MS = 300;
/** The device has only part of the answer. */
export const PARTIAL_ANSWER_DELAY_MS = 2000;
/** A weak signal can recover without the phone reporting a change of network. */
export const RETRY_INTERVAL_MS = 30_000;

/** Resolves to undefined when `promise` has not settled after `delayMs`. The request continues. */
export function waitAtMost(promise, delayMs) {
  return pTimeout(promise, { milliseconds: delayMs, message: false });
}
