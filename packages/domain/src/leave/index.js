export * from './calendar.js';
export * from './catalogue.js';
export * from './rules.js';
export * from './schemas.js';
