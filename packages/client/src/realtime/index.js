export {useRealtime} from './useRealtime.js';
