export * from './idCheck.js';
export * from './idNumber.js';
export * from './limits.js';
export * from './schemas.js';
