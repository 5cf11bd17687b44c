import {ClientError} from '@portico/client/api';
import BlobUtil from 'react-native-blob-util';
import DocumentScanner from 'react-native-document-scanner-plugin';

const JPEG_QUALITY = 85;

function rejectScannerFailure() {
  throw new ClientError('SCANNER_FAILED');
}

/** Needs the camera permission. Resolves to `{file, previewUri}`, or to null if the user cancels. */
export async function scanDocument() {
  const {scannedImages = []} = await DocumentScanner.scanDocument({
    croppedImageQuality: JPEG_QUALITY,
    maxNumDocuments: 1,
  }).catch(rejectScannerFailure);
  // iOS ignores maxNumDocuments. A later page is the user's second try at the same side.
  const [uri, ...earlierUris] = [...scannedImages].reverse();
  await Promise.all(earlierUris.map(deleteScanFile));
  return uri ? {file: {uri, name: 'scan.jpg', type: 'image/jpeg'}, previewUri: uri} : null;
}

/** iOS writes a scan to the documents directory, which is backed up and never cleared. */
export function deleteScanFile(uri) {
  return BlobUtil.fs.unlink(decodeURI(uri.replace('file://', '')));
}
