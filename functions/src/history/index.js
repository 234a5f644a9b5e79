// The callables behind a user's history. Its documents are written by the device, under the rules.
import { z } from 'zod';

import { CLEAR_SCOPES } from '../../../domain/history/records.js';
import { defineCallable } from '../defineCallable.js';
import { clearHistory } from './clearHistory.js';

export function createHistoryFunctions({ firestore }) {
  return {
    clearHistory: defineCallable({
      firestore,
      access: 'pro',
      schema: z.object({ scope: z.enum(Object.keys(CLEAR_SCOPES)) }),
      handler: ({ scope }, { caller }) => clearHistory({ firestore, userId: caller.uid, scope }),
      runtimeOptions: { timeoutSeconds: 300, memory: '512MiB' },
    }),
    getServerTime: defineCallable({
      firestore,
      access: 'authenticated',
      schema: z.object({}),
      handler: () => ({ nowMs: Date.now() }),
    }),
  };
}
