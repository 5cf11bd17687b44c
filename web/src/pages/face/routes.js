export const faceRoutes = [];
