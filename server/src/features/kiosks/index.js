export const kiosksFeature = {};
