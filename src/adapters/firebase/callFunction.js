// Calls a Cloud Function by name.
import { httpsCallable } from 'firebase/functions';

import { DEFAULT_TIMEOUT_MS, runRequest } from './request.js';

export function createCallFunction({ functions, network }) {
  return (name, data, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) =>
    runRequest({ network, description: `Function ${name}`, timeoutMs }, async () => {
      const response = await httpsCallable(functions, name, { timeout: timeoutMs })(data);
      return response.data;
    });
}
