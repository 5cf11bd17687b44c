import {CAMERA_TYPES} from '@portico/domain/face';
import {EMBEDDING_LENGTH} from './embeddings.js';

/** Changes whenever the weights, the preprocessing or the layout below make templates incomparable. */
export const FACE_MODEL_ID = 'faceplugin-0.0.1/1';

// Layout: model id (ASCII, padded with spaces), index in CAMERA_TYPES (uint8),
// network logit of the enrolment (float32), embedding (int8).
const MODEL_ID_LENGTH = 24;
const CAMERA_TYPE_OFFSET = MODEL_ID_LENGTH;
const NETWORK_LOGIT_OFFSET = CAMERA_TYPE_OFFSET + 1;
const EMBEDDING_OFFSET = NETWORK_LOGIT_OFFSET + 4;
const TEMPLATE_LENGTH = EMBEDDING_OFFSET + EMBEDDING_LENGTH;

function quantiseEmbedding(embedding) {
  const scale = 127 / Math.max(...embedding.map(Math.abs));
  return Int8Array.from(embedding, value => Math.round(value * scale));
}

export function encodeTemplate({cameraType, networkLogit, embedding}) {
  const template = Buffer.alloc(TEMPLATE_LENGTH);
  template.write(FACE_MODEL_ID.padEnd(MODEL_ID_LENGTH), 'ascii');
  template.writeUInt8(CAMERA_TYPES.indexOf(cameraType), CAMERA_TYPE_OFFSET);
  template.writeFloatLE(networkLogit, NETWORK_LOGIT_OFFSET);
  template.set(quantiseEmbedding(embedding), EMBEDDING_OFFSET);
  return template;
}

export function readTemplateModelId(template) {
  return template.toString('ascii', 0, MODEL_ID_LENGTH).trimEnd();
}

export function isCompatibleTemplate(template) {
  return (
    Buffer.isBuffer(template) &&
    template.length === TEMPLATE_LENGTH &&
    readTemplateModelId(template) === FACE_MODEL_ID
  );
}

export function decodeTemplate(template) {
  if (!isCompatibleTemplate(template)) {
    throw new TypeError(
      `template must be a ${TEMPLATE_LENGTH}-byte Buffer of model ${FACE_MODEL_ID}`,
    );
  }
  return {
    cameraType: CAMERA_TYPES[template.readUInt8(CAMERA_TYPE_OFFSET)],
    networkLogit: template.readFloatLE(NETWORK_LOGIT_OFFSET),
    embedding: new Int8Array(
      template.buffer,
      template.byteOffset + EMBEDDING_OFFSET,
      EMBEDDING_LENGTH,
    ),
  };
}
