import {randomInt} from 'node:crypto';

// Omits 0, 1, I, L and O, which people misread.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export function generateReadableCode(length) {
  return Array.from({length}, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}
