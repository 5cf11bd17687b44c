import {deviceState} from '../deviceState.js';

let scanCount = 0;

/** Like the library on iOS, it writes the page to the documents directory. */
async function scanDocument() {
  scanCount += 1;
  const path = `/documents/DOCUMENT_SCAN_${scanCount}.jpg`;
  deviceState.files.set(path, 'scan');
  return {status: 'success', scannedImages: [`file://${path}`]};
}

export default {scanDocument: jest.fn(scanDocument)};
