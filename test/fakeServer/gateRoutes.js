export function registerGateRoutes(_fake) {}
