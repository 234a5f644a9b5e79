// The location permission and the user's latest position, for every screen that sorts or centres by it.
import { createStore } from 'zustand/vanilla';

import { getDistanceM } from '../../../domain/geo.js';

// A smaller change is receiver noise, and would make every list that depends on the position load again.
const MIN_POSITION_CHANGE_M = 10;
const MAX_PROVISIONAL_FIX_AGE_MS = 5 * 60_000;

export function createPositionService({ location, appState }) {
  const store = createStore(() => ({
    permission: 'unknown',
    isApproximate: false,
    position: null,
    isLocating: false,
  }));
  let pendingLookup = null;

  function setPosition({ lat, lng }) {
    const { position } = store.getState();
    if (position && getDistanceM(position, { lat, lng }) < MIN_POSITION_CHANGE_M) return;
    store.setState({ position: { lat, lng } });
  }

  /** A recent stored fix fills the screen while the receiver starts. An older one is only the fallback. */
  async function lookUpPosition() {
    const lastKnownFix = await location.getLastKnownFix();
    const isRecent = lastKnownFix && Date.now() - lastKnownFix.timestampMs <= MAX_PROVISIONAL_FIX_AGE_MS;
    if (isRecent && !store.getState().position) setPosition(lastKnownFix);
    const fix = (await location.getCurrentFix()) ?? lastKnownFix;
    if (fix && store.getState().permission === 'granted') setPosition(fix);
    store.setState({ isLocating: false });
    pendingLookup = null;
  }

  /** Stores the permission and, when it is granted, returns the promise of a position lookup. */
  function applyPermission({ status, isApproximate }) {
    if (status !== 'granted') {
      store.setState({ permission: status, isApproximate, position: null });
      return null;
    }
    store.setState({ permission: status, isApproximate, isLocating: true });
    pendingLookup ??= lookUpPosition();
    return pendingLookup;
  }

  /** Rechecks the permission without a prompt, and resolves to the position or null. */
  async function refreshPosition() {
    await applyPermission(await location.getPermission());
    return store.getState().position;
  }

  /** Resolves to the permission once the user has answered; the position follows in the store. */
  async function requestPermission() {
    const permission = await location.requestPermission();
    applyPermission(permission);
    return permission.status;
  }

  function start() {
    refreshPosition();
    return appState.subscribe((isForeground) => isForeground && refreshPosition());
  }

  return { store, start, refreshPosition, requestPermission, setPosition };
}
