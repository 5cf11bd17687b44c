export * from './geofence.js';
export * from './locationSchema.js';
