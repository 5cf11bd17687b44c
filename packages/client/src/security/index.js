export * from './attemptHooks.js';
export * from './queueHooks.js';
export {securityApi} from './securityApi.js';
export {useSecurityTabs} from './securityTabs.js';
export {useFaceReset} from './useSecurityDecision.js';
