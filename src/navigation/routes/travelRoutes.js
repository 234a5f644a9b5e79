import { BackgroundDisclosureScreen } from '../../screens/BackgroundDisclosureScreen.js';
import { DrivingScreen } from '../../screens/DrivingScreen.js';
import { TripDetailScreen } from '../../screens/TripDetailScreen.js';
import { TripsScreen } from '../../screens/TripsScreen.js';

export const travelRoutes = {
  screens: { Trips: TripsScreen, TripDetail: TripDetailScreen },
  modals: { Driving: DrivingScreen, BackgroundDisclosure: BackgroundDisclosureScreen },
};
