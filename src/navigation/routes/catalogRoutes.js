export const catalogRoutes = { screens: {}, modals: {} };
