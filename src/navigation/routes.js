// Every screen, by route name.
import { AboutScreen } from '../screens/AboutScreen.js';
import { BackgroundDisclosureScreen } from '../screens/BackgroundDisclosureScreen.js';
import { CatalogScreen } from '../screens/CatalogScreen.js';
import { DataSourcesScreen } from '../screens/DataSourcesScreen.js';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen.js';
import { DrivingScreen } from '../screens/DrivingScreen.js';
import { EditMarkerScreen } from '../screens/EditMarkerScreen.js';
import { EditSubmissionScreen } from '../screens/EditSubmissionScreen.js';
import { HereScreen } from '../screens/HereScreen.js';
import { LegalScreen } from '../screens/LegalScreen.js';
import { ManageDataScreen } from '../screens/ManageDataScreen.js';
import { ManualVisitNoteScreen } from '../screens/ManualVisitNoteScreen.js';
import { MapScreen } from '../screens/MapScreen.js';
import { MarkerDetailScreen } from '../screens/MarkerDetailScreen.js';
import { ModerationScreen } from '../screens/ModerationScreen.js';
import { MyReportsScreen } from '../screens/MyReportsScreen.js';
import { MySubmissionsScreen } from '../screens/MySubmissionsScreen.js';
import { NativeLandScreen } from '../screens/NativeLandScreen.js';
import { NotFoundScreen } from '../screens/NotFoundScreen.js';
import { OfflineDataScreen } from '../screens/OfflineDataScreen.js';
import { PaywallScreen } from '../screens/PaywallScreen.js';
import { PhotoViewerScreen } from '../screens/PhotoViewerScreen.js';
import { ProfileScreen } from '../screens/ProfileScreen.js';
import { RegionProgressScreen } from '../screens/RegionProgressScreen.js';
import { ReportProblemScreen } from '../screens/ReportProblemScreen.js';
import { RoutePlanDetailScreen } from '../screens/RoutePlanDetailScreen.js';
import { RoutePlansScreen } from '../screens/RoutePlansScreen.js';
import { RouteStopsScreen } from '../screens/RouteStopsScreen.js';
import { SavedScreen } from '../screens/SavedScreen.js';
import { SettingsScreen } from '../screens/SettingsScreen.js';
import { SignInScreen } from '../screens/SignInScreen.js';
import { SubmitMarkerScreen } from '../screens/SubmitMarkerScreen.js';
import { TripDetailScreen } from '../screens/TripDetailScreen.js';
import { TripsScreen } from '../screens/TripsScreen.js';

/** The first screen of each tab's stack. */
export const TAB_SCREENS = {
  Here: HereScreen,
  Map: MapScreen,
  Catalog: CatalogScreen,
  Trips: TripsScreen,
  Profile: ProfileScreen,
};

/** These open within the current stack. */
export const PUSHED_SCREENS = {
  About: AboutScreen,
  DataSources: DataSourcesScreen,
  Legal: LegalScreen,
  ManageData: ManageDataScreen,
  MarkerDetail: MarkerDetailScreen,
  Moderation: ModerationScreen,
  MyReports: MyReportsScreen,
  MySubmissions: MySubmissionsScreen,
  NativeLand: NativeLandScreen,
  NotFound: NotFoundScreen,
  OfflineData: OfflineDataScreen,
  RegionProgress: RegionProgressScreen,
  RoutePlans: RoutePlansScreen,
  Saved: SavedScreen,
  Settings: SettingsScreen,
  TripDetail: TripDetailScreen,
};

/** These cover the tabs. */
export const MODAL_SCREENS = {
  BackgroundDisclosure: BackgroundDisclosureScreen,
  DeleteAccount: DeleteAccountScreen,
  Driving: DrivingScreen,
  EditMarker: EditMarkerScreen,
  EditSubmission: EditSubmissionScreen,
  ManualVisitNote: ManualVisitNoteScreen,
  Paywall: PaywallScreen,
  PhotoViewer: PhotoViewerScreen,
  ReportProblem: ReportProblemScreen,
  RoutePlanDetail: RoutePlanDetailScreen,
  RouteStops: RouteStopsScreen,
  SignIn: SignInScreen,
  SubmitMarker: SubmitMarkerScreen,
};
