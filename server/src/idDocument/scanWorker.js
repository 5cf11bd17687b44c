import {ApiError} from '@portico/domain/errors';
import {decodeScan} from './decodeScan.js';
import {createOcr} from './ocr/createOcr.js';
import {readPageText} from './ocr/readPageText.js';
import {openRgbImage} from './ocr/rgbImage.js';
import {straightenPage} from './ocr/straightenPage.js';

const ocr = await createOcr();

async function readPage(scan) {
  const page = await straightenPage(ocr, scan);
  if (!page) return null;
  const uprightImage = await openRgbImage(page).jpeg({quality: 92}).toBuffer();
  return {...(await readPageText(ocr, page)), uprightImage};
}

/** The worker's task. An ApiError is returned as data, since a thread boundary drops its class. */
export async function readScans(images) {
  try {
    const pages = [];
    for (const scan of await Promise.all(images.map(decodeScan))) {
      pages.push(await readPage(scan));
    }
    return {pages: pages.filter(Boolean)};
  } catch (error) {
    if (error instanceof ApiError) return {error: error.toJSON()};
    throw error;
  }
}
