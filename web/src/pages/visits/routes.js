export const visitsRoutes = [];
