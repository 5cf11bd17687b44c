export const leaveFeature = {};
