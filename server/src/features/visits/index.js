export const visitsFeature = {};
