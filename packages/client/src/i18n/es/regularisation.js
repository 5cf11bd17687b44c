export const regularisation = {};
