export const travelRoutes = { screens: {}, modals: {} };
