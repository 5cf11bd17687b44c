import fc from 'fast-check';
import {expect, test} from 'vitest';
import {createEncryption} from '../../platform/encryption.js';
import {createQrPayload, createQrToken, parseQrPayload} from './qrPayload.js';

const encryption = createEncryption('the secret of this server');
const visit = {id: '7d3f0c5e-2b1a-4c8d-9e6f-0a1b2c3d4e5f', qrToken: createQrToken()};
const qrPayload = createQrPayload(encryption, visit);

test('returns the visit id and token of a signed payload', () => {
  expect(parseQrPayload(encryption, qrPayload)).toEqual({
    visitId: visit.id,
    qrToken: visit.qrToken,
  });
});

test('returns null for a payload that another server signed', () => {
  expect(parseQrPayload(createEncryption('the secret of another server'), qrPayload)).toBeNull();
});

test('returns null when any one character is changed', () => {
  const indexes = fc.nat(qrPayload.length - 1);
  const characters = fc.string({minLength: 1, maxLength: 1});
  fc.assert(
    fc.property(indexes, characters, (index, character) => {
      fc.pre(character !== qrPayload[index]);
      const alteredPayload = qrPayload.slice(0, index) + character + qrPayload.slice(index + 1);
      expect(parseQrPayload(encryption, alteredPayload)).toBeNull();
    }),
  );
});

test('returns null for arbitrary text', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary'}), text => {
      expect(parseQrPayload(encryption, text)).toBeNull();
    }),
  );
});
