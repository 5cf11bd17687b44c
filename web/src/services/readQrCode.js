import {BarcodeDetector, prepareZXingModule, purgeZXingModule} from 'barcode-detector/ponyfill';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

let detector = null;

function createDetector() {
  // The library's default location is a CDN.
  prepareZXingModule({overrides: {locateFile: () => wasmUrl}});
  return new BarcodeDetector({formats: ['qr_code']});
}

/** Resolves to the text of a QR code in the video's current frame, or to null. */
export async function readQrCode(video) {
  detector ??= createDetector();
  try {
    const [barcode] = await detector.detect(video);
    return barcode?.rawValue ?? null;
  } catch (error) {
    // The library would cache a failed download of its WebAssembly file.
    purgeZXingModule();
    detector = null;
    throw error;
  }
}
