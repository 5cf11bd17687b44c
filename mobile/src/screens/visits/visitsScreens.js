export const visitsScreens = [];
