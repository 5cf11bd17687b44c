export const govId = {};
