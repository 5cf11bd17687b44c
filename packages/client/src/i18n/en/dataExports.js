export const dataExports = {};
