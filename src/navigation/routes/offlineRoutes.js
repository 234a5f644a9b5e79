export const offlineRoutes = { screens: {}, modals: {} };
