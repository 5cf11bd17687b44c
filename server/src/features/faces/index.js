export const facesFeature = {};
