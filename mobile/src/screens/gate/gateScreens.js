export const gateScreens = [];
