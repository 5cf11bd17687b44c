export {useOverview} from './useOverview.js';
