// The callables that create and delete an account.
import { z } from 'zod';

import { defineCallable } from '../defineCallable.js';
import { ensureUser } from './users.js';

export function createAccountFunctions(dependencies) {
  const { firestore } = dependencies;
  return {
    ensureUser: defineCallable({
      firestore,
      access: 'authenticated',
      schema: z.strictObject({}),
      handler: (_input, { caller }) => ensureUser(dependencies, caller.uid),
    }),
  };
}
