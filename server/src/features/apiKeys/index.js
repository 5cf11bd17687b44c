export const apiKeysFeature = {};
