export const activitiesScreens = [];
