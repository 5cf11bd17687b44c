export const attendanceFeature = {};
