export const accountRoutes = { screens: {}, modals: {} };
