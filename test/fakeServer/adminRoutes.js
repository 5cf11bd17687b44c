export function registerAdminRoutes(_fake) {}
