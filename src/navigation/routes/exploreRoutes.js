import { NotFoundScreen } from '../../screens/NotFoundScreen.js';

export const exploreRoutes = { screens: { NotFound: NotFoundScreen }, modals: {} };
