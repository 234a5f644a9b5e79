export const historyRoutes = { screens: {}, modals: {} };
