export function registerLeaveRoutes(_fake) {}
