export * from './attemptRules.js';
export * from './eligibility.js';
export * from './limits.js';
export * from './schemas.js';
