export * from './frameFormat.js';
export {useFaceCapture} from './useFaceCapture.js';
