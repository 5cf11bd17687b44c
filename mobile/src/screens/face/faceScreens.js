export const faceScreens = [];
