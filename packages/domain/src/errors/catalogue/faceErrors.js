export const FACE_ERRORS = {};
