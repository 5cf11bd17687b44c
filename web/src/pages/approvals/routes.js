export const approvalsRoutes = [];
