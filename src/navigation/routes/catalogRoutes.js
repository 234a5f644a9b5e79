import { CatalogScreen } from '../../screens/CatalogScreen.js';

export const catalogRoutes = { screens: { Catalog: CatalogScreen }, modals: {} };
