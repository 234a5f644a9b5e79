// The screens of the user's own data.
import { ManageDataScreen } from '../../screens/ManageDataScreen.js';
import { ManualVisitNoteScreen } from '../../screens/ManualVisitNoteScreen.js';
import { RegionProgressScreen } from '../../screens/RegionProgressScreen.js';
import { SavedScreen } from '../../screens/SavedScreen.js';

export const historyRoutes = {
  screens: { Saved: SavedScreen, ManageData: ManageDataScreen, RegionProgress: RegionProgressScreen },
  modals: { ManualVisitNote: ManualVisitNoteScreen },
};
