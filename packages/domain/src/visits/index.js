export * from './limits.js';
export * from './schemas.js';
export * from './visitRules.js';
export * from './visitStatus.js';
