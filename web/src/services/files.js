import {ClientError, createResponseError} from '@portico/client/api';

// The browser reads the blob after click() returns.
const OBJECT_URL_LIFETIME_MS = 60000;

function throwConnectionError() {
  throw new ClientError('NO_CONNECTION');
}

function saveBlob(blob, fileName) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

export const files = {
  async download({url, headers, fileName}) {
    const response = await fetch(url, {headers}).catch(throwConnectionError);
    if (!response.ok) {
      throw createResponseError(response.status, await response.json().catch(() => null));
    }
    saveBlob(await response.blob().catch(throwConnectionError), fileName);
  },
};
