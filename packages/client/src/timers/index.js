export {useCountdown} from './useCountdown.js';
export {useCurrentTimeMs} from './useCurrentTimeMs.js';
export {useTimeout} from './useTimeout.js';
