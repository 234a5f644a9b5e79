// Every screen by route name. `SCREENS` open within the current stack; `MODALS` cover the tabs.
import { accountRoutes } from './accountRoutes.js';
import { catalogRoutes } from './catalogRoutes.js';
import { contributionRoutes } from './contributionRoutes.js';
import { exploreRoutes } from './exploreRoutes.js';
import { historyRoutes } from './historyRoutes.js';
import { offlineRoutes } from './offlineRoutes.js';
import { routePlanRoutes } from './routePlanRoutes.js';
import { travelRoutes } from './travelRoutes.js';

const ROUTE_GROUPS = [
  accountRoutes,
  catalogRoutes,
  contributionRoutes,
  exploreRoutes,
  historyRoutes,
  offlineRoutes,
  routePlanRoutes,
  travelRoutes,
];

export const SCREENS = Object.assign({}, ...ROUTE_GROUPS.map((group) => group.screens));
export const MODALS = Object.assign({}, ...ROUTE_GROUPS.map((group) => group.modals));
