export const webhooksFeature = {};
