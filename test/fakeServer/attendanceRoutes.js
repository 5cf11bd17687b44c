export function registerAttendanceRoutes(_fake) {}
