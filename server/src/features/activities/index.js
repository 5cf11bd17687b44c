export const activitiesFeature = {};
