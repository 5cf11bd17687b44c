import {normaliseIdNumber} from '@portico/domain/govIds';

/** The type is not hashed, so that declaring another one does not evade a block. */
export function hashIdNumber(encryption, idNumber) {
  return encryption.computeHmac('id-number', normaliseIdNumber(idNumber));
}
