export function registerFaceRoutes(_fake) {}
