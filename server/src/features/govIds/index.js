export const govIdsFeature = {};
