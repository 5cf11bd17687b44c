import {ClientError} from '@portico/client/api';
import BlobUtil from 'react-native-blob-util';
import DocumentScanner from 'react-native-document-scanner-plugin';

const JPEG_QUALITY = 85;

function rejectScannerFailure() {
  throw new ClientError('SCANNER_FAILED');
}

const getFilePath = uri => decodeURI(uri.replace('file://', ''));

/** iOS writes a scan to the documents directory, which is backed up and never cleared. */
async function copyToCacheDirectory(uri) {
  const cachePath = `${BlobUtil.fs.dirs.CacheDir}/scan-${uri.split('/').at(-1)}`;
  await BlobUtil.fs.cp(getFilePath(uri), cachePath);
  return `file://${cachePath}`;
}

/** Needs the camera permission. Resolves to `{file, previewUri}`, or to null if the user cancels. */
export async function scanDocument() {
  const {scannedImages = []} = await DocumentScanner.scanDocument({
    croppedImageQuality: JPEG_QUALITY,
    maxNumDocuments: 1,
  }).catch(rejectScannerFailure);
  if (scannedImages.length === 0) return null;

  try {
    // iOS ignores maxNumDocuments. A later page is the user's second try at the same side.
    const uri = await copyToCacheDirectory(scannedImages.at(-1)).catch(rejectScannerFailure);
    return {file: {uri, name: 'scan.jpg', type: 'image/jpeg'}, previewUri: uri};
  } finally {
    await Promise.all(scannedImages.map(deleteScanFile));
  }
}

export function deleteScanFile(uri) {
  return BlobUtil.fs.unlink(getFilePath(uri));
}
