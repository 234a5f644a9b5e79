// The screens for downloaded regions.
import { OfflineDataScreen } from '../../screens/OfflineDataScreen.js';

export const offlineRoutes = { screens: { OfflineData: OfflineDataScreen }, modals: {} };
