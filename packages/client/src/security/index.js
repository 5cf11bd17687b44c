export {useSecurityTabs} from './securityTabs.js';
export {useDuplicateQueue} from './useDuplicateQueue.js';
export {useFaceAttempt} from './useFaceAttempt.js';
export {useFaceAttempts} from './useFaceAttempts.js';
export {useLockQueue} from './useLockQueue.js';
export {useResetQueue} from './useResetQueue.js';
export {useFaceReset} from './useSecurityDecision.js';
export {useWebcamQueue} from './useWebcamQueue.js';
