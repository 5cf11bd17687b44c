export * from './fields.js';
export * from './pageQuerySchema.js';
export * from './validateInput.js';
