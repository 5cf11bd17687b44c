export function registerActivityRoutes(_fake) {}
