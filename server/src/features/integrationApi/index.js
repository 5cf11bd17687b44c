export const integrationApiFeature = {};
