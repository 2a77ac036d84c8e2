export const votingRoutes = [];
