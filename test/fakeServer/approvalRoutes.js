export function registerApprovalRoutes(_fake) {}
