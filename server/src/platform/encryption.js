import {createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes} from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const FORMAT_VERSION = 1;
const KEY_BYTES = 32;
const IV_BYTES = 12;
const TAG_BYTES = 16;
const TAG_OFFSET = 1 + IV_BYTES;
const CIPHERTEXT_OFFSET = TAG_OFFSET + TAG_BYTES;

function deriveKey(appSecret, purpose) {
  return Buffer.from(hkdfSync('sha256', appSecret, 'portico', purpose, KEY_BYTES));
}

export function createEncryption(appSecret) {
  const encryptionKey = deriveKey(appSecret, 'encryption');
  const hmacKey = deriveKey(appSecret, 'hmac');

  /** Returns the format version, IV, authentication tag and ciphertext in one Buffer. */
  function encrypt(plaintext) {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv(ALGORITHM, encryptionKey, iv);
    const ciphertext = Buffer.concat([cipher.update(plaintext), cipher.final()]);
    return Buffer.concat([Buffer.of(FORMAT_VERSION), iv, cipher.getAuthTag(), ciphertext]);
  }

  function decrypt(payload) {
    if (payload[0] !== FORMAT_VERSION) {
      throw new Error(`payload format version must be ${FORMAT_VERSION}, received ${payload[0]}`);
    }
    const decipher = createDecipheriv(ALGORITHM, encryptionKey, payload.subarray(1, TAG_OFFSET), {
      authTagLength: TAG_BYTES,
    });
    decipher.setAuthTag(payload.subarray(TAG_OFFSET, CIPHERTEXT_OFFSET));
    const plaintext = decipher.update(payload.subarray(CIPHERTEXT_OFFSET));
    // GCM emits no final block; final() throws when the tag does not match.
    decipher.final();
    return plaintext;
  }

  /** `purpose` separates uses, so that a value hashed for one is not valid for another. */
  function computeHmac(purpose, value) {
    return createHmac('sha256', hmacKey).update(`${purpose}\0`).update(value).digest();
  }

  return {encrypt, decrypt, computeHmac};
}
