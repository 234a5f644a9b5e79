// Lets touches and frames through between the steps of a long computation.

export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
