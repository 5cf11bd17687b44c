export const gateRoutes = [];
