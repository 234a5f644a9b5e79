export const contributionRoutes = { screens: {}, modals: {} };
