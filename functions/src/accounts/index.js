// The callables that create and delete an account.
import { z } from 'zod';

import { AppError } from '../../../domain/errors.js';
import { defineCallable } from '../defineCallable.js';
import { deleteAccount } from './deleteAccount.js';
import { ensureUser } from './users.js';

const MAX_SIGN_IN_AGE_SECONDS = 600;
const DELETION_TIMEOUT_SECONDS = 300;

function assertRecentSignIn(token) {
  const ageSeconds = Math.round(Date.now() / 1000 - token.auth_time);
  if (ageSeconds <= MAX_SIGN_IN_AGE_SECONDS) return;
  throw new AppError(
    'unauthenticated',
    `auth_time must be at most ${MAX_SIGN_IN_AGE_SECONDS} s old, received ${ageSeconds} s`,
    {
      userMessage: 'Enter your password again to delete your account.',
    },
  );
}

export function createAccountFunctions(dependencies) {
  // Both run without a user document, and either may carry out a deletion.
  const options = {
    firestore: dependencies.firestore,
    access: 'authenticated',
    schema: z.strictObject({}),
    runtimeOptions: { timeoutSeconds: DELETION_TIMEOUT_SECONDS },
  };
  return {
    ensureUser: defineCallable({
      ...options,
      handler: (_input, { caller }) => ensureUser(dependencies, caller.uid),
    }),
    deleteAccount: defineCallable({
      ...options,
      handler(_input, { caller, auth }) {
        assertRecentSignIn(auth.token);
        return deleteAccount(dependencies, caller.uid);
      },
    }),
  };
}
