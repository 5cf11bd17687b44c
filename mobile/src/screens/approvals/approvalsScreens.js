export const approvalsScreens = [];
