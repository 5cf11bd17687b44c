export const visitorsFeature = {};
