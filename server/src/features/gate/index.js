export const gateFeature = {};
