export {computeMatchScore, MATCH_THRESHOLD} from './computeMatchScore.js';
export {createFaceEngine} from './createFaceEngine.js';
export {findDuplicateFace} from './findDuplicateFace.js';
export {FACE_MODEL_ID, readTemplateModelId} from './template.js';
