import {deviceState} from '../../deviceState.js';

export const errorCodes = {OPERATION_CANCELED: 'OPERATION_CANCELED'};

export async function pick() {
  if (deviceState.pickedFile) return [deviceState.pickedFile];
  throw Object.assign(new Error('user canceled the document picker'), {
    code: errorCodes.OPERATION_CANCELED,
  });
}
