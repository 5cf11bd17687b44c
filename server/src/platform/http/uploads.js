import {promisify} from 'node:util';
import {ApiError} from '@portico/domain/errors';
import {createFieldError} from '@portico/domain/validation';
import multer from 'multer';
import {rejectMalformedBody} from './requestInput.js';

const MAX_IMAGE_BYTES = 12 * 1024 * 1024;
const MAX_FIELD_COUNT = 50;
const MAX_FIELD_BYTES = 8 * 1024;

function translateMulterError(error, {field, maxCount, maxFileBytes}) {
  if (error.code === 'LIMIT_FILE_SIZE') {
    return new ApiError('PAYLOAD_TOO_LARGE', `${field} must be at most ${maxFileBytes} bytes`);
  }
  if (['LIMIT_FILE_COUNT', 'LIMIT_UNEXPECTED_FILE'].includes(error.code)) {
    const message = `the request must hold at most ${maxCount} files, all in ${field}`;
    return createFieldError(field, 'maxItems', message, {max: maxCount});
  }
  return new ApiError('MALFORMED_REQUEST', `multipart body is invalid: ${error.message}`);
}

/** Parses a multipart body: text fields into `request.body`, Buffers into `request.uploads`. */
export function acceptUploads({field, minCount, maxCount, maxFileBytes = MAX_IMAGE_BYTES}) {
  const maxBodyBytes = maxCount * maxFileBytes + MAX_FIELD_COUNT * MAX_FIELD_BYTES;
  const limits = {
    fileSize: maxFileBytes,
    files: maxCount,
    fields: MAX_FIELD_COUNT,
    fieldSize: MAX_FIELD_BYTES,
    fieldNestingDepth: 0,
  };
  const parseMultipart = promisify(multer({limits}).array(field, maxCount));

  async function parseUploads(request, response, next) {
    if (Number(request.get('Content-Length')) > maxBodyBytes) {
      throw new ApiError('PAYLOAD_TOO_LARGE', `body must be at most ${maxBodyBytes} bytes`);
    }
    try {
      await parseMultipart(request, response);
    } catch (error) {
      throw translateMulterError(error, {field, maxCount, maxFileBytes});
    }
    request.uploads = (request.files ?? []).filter(file => file.size > 0).map(file => file.buffer);
    if (request.uploads.length < minCount) {
      const message = `${field} must hold at least ${minCount} non-empty files, received ${request.uploads.length}`;
      throw createFieldError(field, 'minItems', message, {min: minCount});
    }
    next();
  }

  return [parseUploads, rejectMalformedBody];
}
