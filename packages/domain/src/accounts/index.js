export * from './limits.js';
export * from './roles.js';
export * from './schemas.js';
