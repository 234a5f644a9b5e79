import { RoutePlanDetailScreen } from '../../screens/RoutePlanDetailScreen.js';
import { RoutePlansScreen } from '../../screens/RoutePlansScreen.js';
import { RouteStopsScreen } from '../../screens/RouteStopsScreen.js';

export const routePlanRoutes = {
  screens: { RoutePlanDetail: RoutePlanDetailScreen, RoutePlans: RoutePlansScreen },
  modals: { RouteStops: RouteStopsScreen },
};
