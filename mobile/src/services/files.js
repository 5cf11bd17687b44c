import {ClientError, createResponseError} from '@portico/client/api';
import {errorCodes, pick} from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

// An export is streamed, so it may take longer than an ordinary request.
const DOWNLOAD_TIMEOUT_MS = 120000;

// react-native-share's file provider exposes the cache directory, not the documents directory.
const DOWNLOAD_DIRECTORY = `${BlobUtil.fs.dirs.CacheDir}/downloads`;

/** The receiving app reads a shared file after Share.open resolves, so it is deleted only later. */
async function clearDownloadDirectory() {
  if (await BlobUtil.fs.exists(DOWNLOAD_DIRECTORY)) await BlobUtil.fs.unlink(DOWNLOAD_DIRECTORY);
  await BlobUtil.fs.mkdir(DOWNLOAD_DIRECTORY);
}

async function fetchToFile(url, headers, path) {
  try {
    const response = await BlobUtil.config({path, timeout: DOWNLOAD_TIMEOUT_MS}).fetch(
      'GET',
      url,
      headers,
    );
    return response.info().status;
  } catch {
    throw new ClientError('NO_CONNECTION');
  }
}

async function readErrorBody(path) {
  try {
    return JSON.parse(await BlobUtil.fs.readFile(path, 'utf8'));
  } catch {
    return null;
  }
}

async function download({url, headers, fileName, mimeType}) {
  const path = `${DOWNLOAD_DIRECTORY}/${fileName}`;
  await clearDownloadDirectory();

  const status = await fetchToFile(url, headers, path);
  if (status >= 400) throw createResponseError(status, await readErrorBody(path));

  await Share.open({url: `file://${path}`, type: mimeType, failOnCancel: false});
}

/** Resolves to `{uri, name, type, size}`, or to null if the user cancels. */
async function pickFile() {
  try {
    // No type filter: Android's providers give CSV files many different MIME types.
    const [{uri, name, type, size}] = await pick();
    return {uri, name: name ?? 'file', type: type ?? 'application/octet-stream', size};
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

async function shareText(message) {
  await Share.open({message, failOnCancel: false});
}

export const files = {download, pickFile, shareText};
