import {ApiError} from '@portico/domain/errors';
import {decodeScan} from './decodeScan.js';
import {createOcr} from './ocr/createOcr.js';
import {readPageText} from './ocr/readPageText.js';
import {openRgbImage} from './ocr/rgbImage.js';
import {findTextLayout, straightenPage} from './ocr/straightenPage.js';

const ocr = await createOcr();

/**
 * Resampling and text detection both depend on orientation. A sideways or inverted scan is therefore
 * rotated losslessly and analysed again, so that OCR receives the pixels of the upright scan.
 */
async function orientScan(bytes, scan) {
  const layout = await findTextLayout(ocr, scan);
  const quarterTurnCount = layout ? Math.round(layout.angle / (Math.PI / 2)) : 0;
  if (quarterTurnCount === 0) return {image: scan, layout};

  const image = await decodeScan(bytes, -90 * quarterTurnCount);
  return {image, layout: await findTextLayout(ocr, image)};
}

async function readPage(bytes, scan) {
  const {image, layout} = await orientScan(bytes, scan);
  if (!layout) return null;
  const page = await straightenPage(image, layout);
  const uprightImage = await openRgbImage(page).jpeg({quality: 92}).toBuffer();
  return {...(await readPageText(ocr, page)), uprightImage};
}

/** The worker's task. An ApiError is returned as data, since a thread boundary drops its class. */
export async function readScans(images) {
  try {
    // Decoding comes first so that an invalid second side is refused before any OCR.
    const scans = await Promise.all(images.map(bytes => decodeScan(bytes)));
    const pages = [];
    for (const [index, scan] of scans.entries()) {
      pages.push(await readPage(images[index], scan));
    }
    return {pages: pages.filter(Boolean)};
  } catch (error) {
    if (error instanceof ApiError) return {error: error.toJSON()};
    throw error;
  }
}
