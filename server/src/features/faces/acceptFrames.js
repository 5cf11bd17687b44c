import {CAPTURE_FRAME_COUNT} from '@portico/domain/face';
import {acceptUploads} from '../../platform/http/uploads.js';

export const acceptFrames = acceptUploads({
  field: 'frames',
  minCount: CAPTURE_FRAME_COUNT,
  maxCount: CAPTURE_FRAME_COUNT,
});
