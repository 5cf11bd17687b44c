export const exportsFeature = {};
