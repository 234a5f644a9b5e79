// What a user can do on one device. Each action also updates the model of the device's current owner.
import { recordSession } from '../historyFactories.js';
import { addEdit, createOwnerModel, mergeVisitorModel, recordCompleteSync } from './ownerModel.js';

const SUBMISSION_FIELDS = {
  title: 'Old Stage Crossing',
  category: 'historical_marker',
  text: 'Coaches forded the creek here.',
  lat: 30.27,
  lng: -97.74,
};
// `permission-denied` and `unauthenticated` follow a sign-out during a request.
const EXPECTED_ERROR_CODES = ['unavailable', 'permission-denied', 'unauthenticated'];

function ignoreExpectedError(error) {
  if (!EXPECTED_ERROR_CODES.includes(error.code)) throw error;
}

const hasEntry = (device, listName, { id }) =>
  device.getState()[listName].some(({ marker }) => marker.id === id);

/** These can run while a request of the same device is open. */
export const LOCAL_ACTIONS = {
  async passMarker({ device, model, marker, stepNumber }) {
    const isFirstOnDevice = !hasEntry(device, 'visits', marker);
    const { id, startedAt } = await recordSession(device.history, {
      markers: [marker],
      startedAt: Date.now(),
    });
    model.passes.push({
      markerId: marker.id,
      passedAt: startedAt,
      sessionId: id,
      isFirstOnDevice,
      stepNumber,
    });
    model.sessionIds.add(id);
    model.ownedKeys.add(id);
  },
  async deleteSession({ device, model }) {
    const [session] = device.getState().sessions;
    if (!session) return;
    await device.history.deleteSession(session.id);
    model.sessionIds.delete(session.id);
  },
  async toggleSavedMarker({ device, model, marker }) {
    if (!device.userId) return;
    const isPresent = !hasEntry(device, 'savedMarkers', marker);
    await (isPresent ? device.history.saveMarker(marker) : device.history.removeSavedMarker(marker.id));
    addEdit(model, { listName: 'savedMarkers', markerId: marker.id, isPresent, device });
  },
  async toggleManualVisit({ device, model, marker, stepNumber }) {
    const isPresent = !hasEntry(device, 'manualVisits', marker);
    const note = `Note ${stepNumber}.`;
    await (isPresent
      ? device.history.addManualVisit({ marker, note })
      : device.history.removeManualVisit(marker.id));
    addEdit(model, { listName: 'manualVisits', markerId: marker.id, isPresent, note, device });
  },
  async signIn({ device, models, userId }) {
    await device.signIn(userId).catch(ignoreExpectedError);
    if (!device.userId) return;
    mergeVisitorModel(models.get(userId), models.get(device));
    models.set(device, createOwnerModel());
  },
  signOut: ({ device }) => device.account.signOut(),
  restart: ({ device }) => device.restart(),
  disconnect: ({ device }) => device.adapters.network.setOnline(false),
  reconnect: ({ device }) => device.adapters.network.setOnline(true),
};

/** These can meet a fault. A clear reaches the model when the server runs it. */
export const NETWORK_ACTIONS = {
  async syncHistory({ device, model, hasFault }) {
    if (!device.userId || hasFault || !device.adapters.network.isOnline()) {
      return device.sync().catch(ignoreExpectedError);
    }
    await device.sync();
    recordCompleteSync(model, device);
  },
  async submitMarker({ device, model }) {
    if (!device.userId) return;
    model.submissionIds.push(await device.uploads.enqueueSubmission({ fields: SUBMISSION_FIELDS }));
    await device.uploads.processQueue();
  },
  clearTripHistory: ({ device }) => device.history.clearTripHistory().catch(ignoreExpectedError),
  clearSavedMarkers: ({ device }) => device.history.clearSavedMarkers().catch(ignoreExpectedError),
};
