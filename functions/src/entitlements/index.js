// The functions that issue and check the Pro entitlement.
import { onSchedule } from 'firebase-functions/scheduler';
import { z } from 'zod';

import { defineCallable } from '../defineCallable.js';
import { getCurrentEntitlement, recheckStaleSubscriptions } from './recheckSubscriptions.js';
import { verifyReceipt } from './verifyReceipt.js';

const receiptSchema = z.strictObject({ platform: z.enum(['ios', 'android']), token: z.string().min(1) });

export function createEntitlementFunctions(dependencies) {
  // Only the production entry names secrets: the emulator would look them up in Secret Manager.
  const { firestore, receiptSecrets: secrets = [] } = dependencies;
  return {
    verifyReceipt: defineCallable({
      firestore,
      access: 'member',
      schema: receiptSchema,
      runtimeOptions: { secrets },
      handler: async (receipt, { caller }) => ({
        entitlement: await verifyReceipt(dependencies, { ...receipt, userId: caller.uid }),
      }),
    }),
    getEntitlement: defineCallable({
      firestore,
      access: 'member',
      schema: z.strictObject({}),
      runtimeOptions: { secrets },
      handler: async (_input, { caller }) => ({
        entitlement: await getCurrentEntitlement(dependencies, caller.uid),
      }),
    }),
    recheckSubscriptions: onSchedule(
      { schedule: 'every 6 hours', maxInstances: 1, timeoutSeconds: 540, secrets },
      () => recheckStaleSubscriptions(dependencies),
    ),
  };
}
