// Gives each simulated device a clock of its own, and lets a test advance all of them.
import { AsyncLocalStorage } from 'node:async_hooks';

const offsetStorage = new AsyncLocalStorage();
const getRealTime = Date.now;
let elapsedMs = 0;

Date.now = () => getRealTime() + elapsedMs + (offsetStorage.getStore() ?? 0);
// gRPC computes deadlines from both `Date.now()` and `new Date()`, so the two must agree.
globalThis.Date = new Proxy(Date, {
  construct: (RealDate, parameters) => new RealDate(...(parameters.length > 0 ? parameters : [Date.now()])),
});

export function advanceClocks(durationMs) {
  elapsedMs += durationMs;
}

/** `Date.now()` is off by `offsetMs` in `operation` and in all the work that it starts. */
export function runWithClockOffset(offsetMs, operation) {
  return offsetStorage.run(offsetMs, operation);
}
