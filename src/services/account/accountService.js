// The signed-in user. A copy is persisted, so that it is known at launch with no network.
import { z } from 'zod';
import { shallow } from 'zustand/vanilla/shallow';

import { ROLES } from '../../../domain/access.js';
import { createPersistedStore } from '../../store/createPersistedStore.js';

const DELETION_TIMEOUT_MS = 120_000;
const userSchema = z.object({ uid: z.string(), email: z.string(), role: z.enum(ROLES) });

export function createAccountService({ auth, callFunction, storage, storageMonitor, appState, network }) {
  const store = createPersistedStore({
    storage,
    storageMonitor,
    key: 'account/user',
    version: 1,
    schema: z.object({ user: userSchema.nullable() }),
    initialState: { user: null },
  });
  const deletionListeners = new Set();
  let isSigningIn = false;

  function setUser(user) {
    if (!shallow(user, store.getState().user)) store.setState({ user });
  }

  /** Creates `users/{uid}` if it is missing. The rules refuse every write until it exists. */
  async function fetchUser(userId) {
    const user = await callFunction('ensureUser');
    if (auth.getUserId() !== userId) return;
    await auth.syncRoleClaim(user.role);
    if (auth.getUserId() === userId) setUser(user);
  }

  async function signOut() {
    setUser(null);
    await auth.signOut();
  }

  async function removeLocalAccount(userId) {
    if (auth.getUserId() === userId) await signOut();
    await Promise.allSettled([...deletionListeners].map((listener) => listener(userId)));
  }

  /** Picks up a role change, or a deletion on another device. Any other failure keeps the stored user. */
  async function refreshUser() {
    const userId = auth.getUserId();
    if (!userId || isSigningIn) return { isDeleted: false };
    try {
      await fetchUser(userId);
      return { isDeleted: false };
    } catch (error) {
      const isDeleted = error.reason === 'account-deleted';
      if (isDeleted) await removeLocalAccount(userId);
      return { isDeleted };
    }
  }

  async function startSession(authenticate) {
    // Otherwise the previous user's queued work could be sent with the next user's token.
    await signOut();
    isSigningIn = true;
    try {
      await authenticate();
      await fetchUser(auth.getUserId());
    } catch (error) {
      await signOut();
      throw error;
    } finally {
      isSigningIn = false;
    }
  }

  /** A retry finds the account that an interrupted attempt created, and signs in to it. */
  async function createOrResumeAccount(credentials) {
    try {
      await auth.signUp(credentials);
    } catch (error) {
      if (error.code !== 'already-exists') throw error;
      await auth.signIn(credentials).catch(() => Promise.reject(error));
    }
  }

  async function deleteAccount({ password }) {
    const userId = auth.getUserId();
    try {
      await auth.reauthenticate(password);
      await callFunction('deleteAccount', {}, { timeoutMs: DELETION_TIMEOUT_MS });
      await removeLocalAccount(userId);
    } catch (error) {
      // This attempt, or an earlier one, may have succeeded with its response lost.
      const { isDeleted } = await refreshUser();
      if (!isDeleted) throw error;
    }
  }

  function handleSessionChange(userId) {
    if (isSigningIn) return;
    if (userId !== store.getState().user?.uid) setUser(null);
    refreshUser();
  }

  function start() {
    const stopFunctions = [
      auth.subscribe(handleSessionChange),
      appState.subscribe((isForeground) => isForeground && refreshUser()),
      network.subscribe((isOnline) => isOnline && refreshUser()),
    ];
    return () => stopFunctions.forEach((stop) => stop());
  }

  return {
    store,
    load: store.load,
    start,
    signIn: (credentials) => startSession(() => auth.signIn(credentials)),
    signUp: (credentials) => startSession(() => createOrResumeAccount(credentials)),
    resetPassword: ({ email }) => auth.resetPassword(email),
    signOut,
    deleteAccount,
    /** `listener(uid)` removes that user's data from the device. It runs after sign-out. */
    onAccountDeleted: (listener) => void deletionListeners.add(listener),
  };
}
