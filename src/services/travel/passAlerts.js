// Shows the alerts that domain/travel/alertWindow.js plans. The system holds a delayed alert, so that it
// arrives with no further fix and after the process was terminated.
import pLimit from 'p-limit';
import { z } from 'zod';

import { categorySchema } from '../../../domain/schemas.js';
import {
  buildAlertContent,
  INITIAL_ALERT_WINDOW,
  markAlertDelivered,
  planAlert,
} from '../../../domain/travel/alertWindow.js';
import { createPersistedStore } from '../../store/createPersistedStore.js';

const alertMarkerSchema = z.object({ id: z.string(), title: z.string(), category: categorySchema });
const alertSchema = z.object({
  id: z.string(),
  sessionId: z.string(),
  markers: z.array(alertMarkerSchema),
  dueAt: z.number(),
});

/** iOS rejects a request without the permission. The pass is recorded, and a notice says that alerts are off. */
const ignoreRefusal = () => {};

export function createPassAlerts({ notifications, storage, storageMonitor, createId }) {
  const store = createPersistedStore({
    storage,
    storageMonitor,
    key: 'device/travel-alerts',
    version: 1,
    schema: z.object({ lastAlertAt: z.number(), scheduledAlert: alertSchema.nullable() }),
    initialState: INITIAL_ALERT_WINDOW,
  });
  const runExclusive = pLimit(1);
  const saveWindow = (alertWindow) => store.setState(alertWindow).catch(storageMonitor.reportWriteError);

  /** Resolves to true when the scheduled alert is due and the system has not delivered it. */
  async function settleScheduledAlert() {
    const { scheduledAlert } = store.getState();
    if (!scheduledAlert) return false;
    if (await notifications.isPending(scheduledAlert.id)) return Date.now() >= scheduledAlert.dueAt;
    await saveWindow(markAlertDelivered(store.getState()));
    return false;
  }

  async function showAlert(sessionId, markers) {
    const { scheduledAlert } = store.getState();
    const request = { id: createId(), sessionId, markers, now: Date.now() };
    const { alertWindow, alert, delayMs } = planAlert(store.getState(), request);
    if (scheduledAlert) await notifications.cancelPending(scheduledAlert.id);
    const notification = { id: alert.id, channel: 'travel', delayMs, ...buildAlertContent(alert) };
    await notifications.showNotification(notification).catch(ignoreRefusal);
    await saveWindow(alertWindow);
  }

  async function alertMarkers(sessionId, markers) {
    await settleScheduledAlert();
    await showAlert(
      sessionId,
      markers.map(({ id, title, category }) => ({ id, title, category })),
    );
  }

  /** Android can hold a delayed notification for up to an hour, so an overdue one is shown directly. */
  async function showOverdueAlert() {
    if (await settleScheduledAlert()) await showAlert(store.getState().scheduledAlert.sessionId, []);
  }

  async function cancelScheduledAlert() {
    const { scheduledAlert } = store.getState();
    if (!scheduledAlert) return;
    await notifications.cancelPending(scheduledAlert.id);
    await saveWindow({ scheduledAlert: null });
  }

  return {
    load: store.load,
    alertMarkers: (sessionId, markers) => runExclusive(alertMarkers, sessionId, markers),
    showOverdueAlert: () => runExclusive(showOverdueAlert),
    cancelScheduledAlert: () => runExclusive(cancelScheduledAlert),
  };
}
