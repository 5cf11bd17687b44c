import fc from 'fast-check';
import {expect, test} from 'vitest';
import {createEncryption} from './encryption.js';

const encryption = createEncryption('a'.repeat(32));

test('decrypts any plaintext that it encrypted', () => {
  fc.assert(
    fc.property(fc.uint8Array(), plaintext => {
      expect(encryption.decrypt(encryption.encrypt(plaintext))).toEqual(Buffer.from(plaintext));
    }),
  );
});

test('encrypts equal plaintexts to different payloads', () => {
  expect(encryption.encrypt('template')).not.toEqual(encryption.encrypt('template'));
});

test('refuses a payload with any one byte changed', () => {
  const payload = encryption.encrypt('template');
  for (const index of payload.keys()) {
    const changedPayload = Buffer.from(payload).fill(payload[index] ^ 1, index, index + 1);
    expect(() => encryption.decrypt(changedPayload)).toThrow();
  }
});

test('refuses a payload from another APP_SECRET', () => {
  const payload = createEncryption('b'.repeat(32)).encrypt('template');

  expect(() => encryption.decrypt(payload)).toThrow();
});

test('computes different HMACs for different purposes', () => {
  expect(encryption.computeHmac('qr', 'value')).not.toEqual(encryption.computeHmac('id', 'value'));
});
