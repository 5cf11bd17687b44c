export function registerVisitRoutes(_fake) {}
