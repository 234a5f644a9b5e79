// The settings of this device. They belong to the phone, not to an account.
import { AppError } from '../../../domain/errors.js';
import { DEFAULT_SETTINGS, settingsSchema } from '../../../domain/settings.js';
import { createPersistedStore } from '../../store/createPersistedStore.js';

export function createSettingsService({ storage, storageMonitor, locale }) {
  const store = createPersistedStore({
    storage,
    storageMonitor,
    key: 'device/settings',
    version: 1,
    schema: settingsSchema,
    initialState: { ...DEFAULT_SETTINGS, units: locale.getUnits() },
  });

  function updateSettings(changes) {
    const result = settingsSchema.safeParse({ ...store.getState(), ...changes });
    if (!result.success) throw new AppError('invalid-argument', result.error.issues[0].message);
    return store.setState(changes);
  }

  return { store, load: store.load, updateSettings };
}
