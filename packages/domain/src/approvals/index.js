export * from './assignment.js';
export * from './catalogue.js';
export * from './decision.js';
export * from './progress.js';
export * from './schemas.js';
