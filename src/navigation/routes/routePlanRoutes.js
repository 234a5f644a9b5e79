export const routePlanRoutes = { screens: {}, modals: {} };
