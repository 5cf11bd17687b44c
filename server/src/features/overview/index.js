export const overviewFeature = {};
