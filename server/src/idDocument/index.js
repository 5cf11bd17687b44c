export {createIdVerifier} from './createIdVerifier.js';
