export const activitiesRoutes = [];
