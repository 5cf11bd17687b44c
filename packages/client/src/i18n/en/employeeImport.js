export const employeeImport = {};
