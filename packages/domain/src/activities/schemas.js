import {object} from 'yup';
import {locationSchema} from '../geofence/index.js';
import {enumField, nameField, textField, timestampField} from '../validation/index.js';

const MAX_ACTIVITY_TITLE_LENGTH = 80;
export const MAX_ACTIVITY_NOTE_LENGTH = 500;
export const ACTIVITY_PHOTO_SIDE_PIXELS = 1280;

// A browser's multipart encoding turns each LF into CRLF, which would lengthen the note.
function restoreLineBreaks(value) {
  return typeof value === 'string' ? value.replace(/\r\n/g, '\n') : value;
}

/** What the employee types. */
export const activityTextSchema = object({
  title: nameField(MAX_ACTIVITY_TITLE_LENGTH).required(),
  note: textField(MAX_ACTIVITY_NOTE_LENGTH).transform(restoreLineBreaks).nullable().default(null),
});

export const activitySchema = activityTextSchema.concat(locationSchema).shape({
  recordedOfflineAt: timestampField().nullable().default(null),
});

export const activityQuerySchema = object({
  photoSize: enumField(['full', 'thumbnail']).default('full'),
});
