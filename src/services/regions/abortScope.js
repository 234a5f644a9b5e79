// Firestore cannot abort a request, so an aborted scope only stops waiting for its requests.

export function createAbortScope() {
  let abortError = null;
  const rejectFunctions = new Set();

  function abort(error) {
    abortError ??= error;
    for (const reject of rejectFunctions) reject(abortError);
  }

  function throwIfAborted() {
    if (abortError) throw abortError;
  }

  /** Settles as `request` does, or rejects when the scope is aborted. */
  function waitForRequest(request) {
    return new Promise((resolve, reject) => {
      rejectFunctions.add(reject);
      if (abortError) reject(abortError);
      request.then(resolve, reject).then(() => rejectFunctions.delete(reject));
    });
  }

  /** The first failure aborts the other tasks. All have ended when this rejects, so cleaning up is safe. */
  async function waitForTasks(tasks) {
    const results = await Promise.all(tasks.map((task) => task.catch(abort)));
    throwIfAborted();
    return results;
  }

  return { abort, throwIfAborted, waitForRequest, waitForTasks };
}
