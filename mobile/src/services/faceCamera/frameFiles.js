import {FRAME_JPEG_QUALITY, getUploadSize} from '@portico/client/capture';
import ReactNativeBlobUtil from 'react-native-blob-util';

const FILE_SCHEME = 'file://';
const PHOTO_SETTINGS = {flashMode: 'off', enableShutterSound: false};

/** Frees a native object's pixels after use, which garbage collection would do much later. */
async function consumeNativeObject(nativeObject, consume) {
  try {
    return await consume(nativeObject);
  } finally {
    nativeObject.dispose();
  }
}

async function saveScaledJpeg(image) {
  const {width, height} = getUploadSize(image);
  return consumeNativeObject(await image.resizeAsync(width, height), scaledImage =>
    scaledImage.saveToTemporaryFileAsync('jpg', FRAME_JPEG_QUALITY * 100),
  );
}

/** Takes an upright, scaled photo as a temporary file. The full-size photo stays in memory. */
export async function takeFrameFile(photoOutput) {
  const photo = await photoOutput.capturePhoto(PHOTO_SETTINGS, {});
  const image = await consumeNativeObject(photo, () => photo.toImageAsync());
  const path = await consumeNativeObject(image, saveScaledJpeg);
  return {uri: FILE_SCHEME + path, name: 'frame.jpg', type: 'image/jpeg'};
}

export function deleteFrameFile({uri}) {
  // The system empties the temporary directory, so a failure needs no handling.
  ReactNativeBlobUtil.fs.unlink(uri.slice(FILE_SCHEME.length)).catch(() => {});
}
