import {CAMERA_TYPES} from '@portico/domain/face';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {createEmbedding} from '../../../test/faces/faceMeasurements.js';
import {computeCosine, EMBEDDING_LENGTH, normaliseEmbedding} from './embeddings.js';
import {decodeTemplate, encodeTemplate, FACE_MODEL_ID} from './template.js';

const ENROLMENT = {cameraType: 'phone', networkLogit: 8, embedding: createEmbedding(1)};

test('preserves cameraType and networkLogit', () => {
  fc.assert(
    fc.property(
      fc.record({
        cameraType: fc.constantFrom(...CAMERA_TYPES),
        networkLogit: fc.float({noNaN: true}),
      }),
      fields => {
        expect(decodeTemplate(encodeTemplate({...ENROLMENT, ...fields}))).toMatchObject(fields);
      },
    ),
  );
});

test('preserves the direction of the embedding', () => {
  const embeddingArbitrary = fc
    .int16Array({minLength: EMBEDDING_LENGTH, maxLength: EMBEDDING_LENGTH})
    .map(normaliseEmbedding);

  fc.assert(
    fc.property(embeddingArbitrary, embedding => {
      const decoded = decodeTemplate(encodeTemplate({...ENROLMENT, embedding}));

      expect(computeCosine(decoded.embedding, embedding)).toBeGreaterThan(0.999);
    }),
  );
});

test('decodes a template that is a slice of a larger buffer', () => {
  const template = encodeTemplate(ENROLMENT);
  const slice = Buffer.concat([Buffer.alloc(7, 1), template]).subarray(7);

  expect(decodeTemplate(slice)).toEqual(decodeTemplate(template));
});

test('refuses a template of another model', () => {
  const template = encodeTemplate(ENROLMENT);
  template.write('other');

  expect(() => decodeTemplate(template)).toThrow(FACE_MODEL_ID);
});

test('refuses a truncated template', () => {
  expect(() => decodeTemplate(encodeTemplate(ENROLMENT).subarray(0, 100))).toThrow('541-byte');
});
