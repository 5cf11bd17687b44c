export {faceApi} from './faceApi.js';
export {useWebcamNotice} from './useWebcamNotice.js';
export {useFaceEnrolment} from './useFaceEnrolment.js';
export {useFaceSettings} from './useFaceSettings.js';
