import { AboutScreen } from '../../screens/AboutScreen.js';
import { DataSourcesScreen } from '../../screens/DataSourcesScreen.js';
import { HereScreen } from '../../screens/HereScreen.js';
import { LegalScreen } from '../../screens/LegalScreen.js';
import { MapScreen } from '../../screens/MapScreen.js';
import { MarkerDetailScreen } from '../../screens/MarkerDetailScreen.js';
import { NativeLandScreen } from '../../screens/NativeLandScreen.js';
import { NotFoundScreen } from '../../screens/NotFoundScreen.js';
import { PhotoViewerScreen } from '../../screens/PhotoViewerScreen.js';
import { SettingsScreen } from '../../screens/SettingsScreen.js';

export const exploreRoutes = {
  screens: {
    About: AboutScreen,
    DataSources: DataSourcesScreen,
    Here: HereScreen,
    Legal: LegalScreen,
    Map: MapScreen,
    MarkerDetail: MarkerDetailScreen,
    NativeLand: NativeLandScreen,
    NotFound: NotFoundScreen,
    Settings: SettingsScreen,
  },
  modals: { PhotoViewer: PhotoViewerScreen },
};
