export * from './entryRules.js';
export * from './kioskStatus.js';
export * from './limits.js';
export * from './schemas.js';
export * from './temperature.js';
export * from './thermometerPayload.js';
