// Firebase Authentication with email and password. Failures carry their wording for users.
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';

import { AppError } from '../../../domain/errors.js';
import { runRequest } from './request.js';

// One message for all three codes, so that it does not reveal which emails have an account.
const INVALID_CREDENTIAL = { code: 'unauthenticated', userMessage: 'That email and password don’t match.' };
const ERRORS_BY_AUTH_CODE = {
  'auth/invalid-credential': INVALID_CREDENTIAL,
  'auth/user-not-found': INVALID_CREDENTIAL,
  'auth/wrong-password': INVALID_CREDENTIAL,
  'auth/email-already-in-use': {
    code: 'already-exists',
    userMessage: 'That email already has an account. Sign in, or reset your password.',
  },
  'auth/invalid-email': { code: 'invalid-argument', userMessage: 'That email address isn’t valid.' },
  'auth/weak-password': { code: 'invalid-argument', userMessage: 'Choose a longer password.' },
  'auth/password-does-not-meet-requirements': {
    code: 'invalid-argument',
    userMessage: 'Choose a stronger password.',
  },
  'auth/too-many-requests': {
    code: 'resource-exhausted',
    userMessage: 'Too many attempts. Wait a few minutes, or reset your password.',
  },
  'auth/user-disabled': {
    code: 'permission-denied',
    userMessage: 'This account has been suspended. Contact support for help.',
  },
};

export function createAuth(firebaseAuth, network) {
  async function runAuthRequest(description, sendRequest) {
    try {
      await runRequest({ network, description }, sendRequest);
    } catch (error) {
      const mapping = ERRORS_BY_AUTH_CODE[error.code];
      if (!mapping) throw error;
      throw new AppError(mapping.code, error.message, { userMessage: mapping.userMessage, cause: error });
    }
  }

  async function sendResetEmail(email) {
    try {
      await sendPasswordResetEmail(firebaseAuth, email);
    } catch (error) {
      if (error.code !== 'auth/user-not-found') throw error;
    }
  }

  async function refreshStaleToken(role) {
    const user = firebaseAuth.currentUser;
    const { claims } = await user.getIdTokenResult();
    if (claims.role !== role) await user.getIdToken(true);
  }

  function reauthenticateUser(password) {
    const user = firebaseAuth.currentUser;
    return reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email, password));
  }

  return {
    /** Null when signed out, and also until the stored session has been restored. */
    getUserId: () => firebaseAuth.currentUser?.uid ?? null,
    /** Calls `listener(userId)` once the session is restored, then on each change. Returns the unsubscribe function. */
    subscribe: (listener) => onAuthStateChanged(firebaseAuth, (user) => listener(user?.uid ?? null)),
    signIn: ({ email, password }) =>
      runAuthRequest('Sign-in', () => signInWithEmailAndPassword(firebaseAuth, email, password)),
    signUp: ({ email, password }) =>
      runAuthRequest('Sign-up', () => createUserWithEmailAndPassword(firebaseAuth, email, password)),
    /** Resolves alike for known and unknown emails. */
    resetPassword: (email) => runAuthRequest('Password reset', () => sendResetEmail(email)),
    reauthenticate: (password) => runAuthRequest('Reauthentication', () => reauthenticateUser(password)),
    /** Fetches a new ID token unless the current one already claims `role`. */
    syncRoleClaim: (role) => runAuthRequest('Token refresh', () => refreshStaleToken(role)),
    signOut: () => signOut(firebaseAuth),
  };
}
