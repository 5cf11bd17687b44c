export * from './calendar.js';
export * from './limits.js';
export * from './planPunch.js';
export * from './record.js';
export * from './regularisation.js';
export * from './schemas.js';
export * from './shift.js';
